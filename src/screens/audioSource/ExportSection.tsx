import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { exportClosed, exportRequested } from '../../services/audioExport/audioExportSlice';
import { exportFileName } from '../../services/audioExport/exportFileName';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useTransport } from './useTransport';

export function ExportSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sourceName } = useTransport();
  const uri = useAppSelector(({ playback: { choice } }) =>
    choice.sourceType === 'file' ? choice.fileUri : null,
  );
  const status = useAppSelector((state) => state.audioExport.status);

  function start(): void {
    if (uri !== null) dispatch(exportRequested({ uri, fileName: exportFileName(sourceName) }));
  }

  return (
    <Section title={t('source.export.title')}>
      <Text tone="quiet">
        {uri === null ? t('source.export.needsFile') : t('source.export.note', { name: sourceName })}
      </Text>
      {status === 'rendering' && <Progress />}
      {status === 'rendering' ? (
        <Button label={t('common.cancel')} onPress={() => dispatch(exportClosed())} />
      ) : (
        <Button
          icon="export"
          label={t('source.export.start')}
          disabled={uri === null || status === 'saving'}
          onPress={start}
        />
      )}
    </Section>
  );
}

function Progress() {
  const { t } = useTranslation();
  const percent = useAppSelector(({ audioExport: job }) =>
    job.status === 'rendering' ? Math.round(100 * job.share) : 0,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('source.export.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="value">{t('source.export.progress')}</Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text variant="value" style={styles.percent}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.xs },
  track: { flex: 1, borderRadius: 3, backgroundColor: colors.line },
  done: { height: 6, borderRadius: 3, backgroundColor: colors.text },
  percent: { minWidth: 32, textAlign: 'right' },
});
