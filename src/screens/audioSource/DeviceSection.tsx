import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowLabel, rowStyle } from '../../components/RowLabel';
import { Section } from '../../components/Section';
import { SelectRow } from '../../components/SelectRow';
import { Text } from '../../components/Text';
import type { DeviceReport } from '../../services/engine/protocol';
import { devicesChosen } from '../../services/playback/playbackSlice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useParameterText } from '../shared/useParameterText';

export function DeviceSection() {
  const { t } = useTranslation();
  const report = useAppSelector((state) => state.playback.report);
  return (
    <Section title={t('source.devices')}>
      {report === null ? (
        <Text tone="quiet">{t('source.noDevices')}</Text>
      ) : (
        <>
          <DeviceRow side="input" report={report} />
          <DeviceRow side="output" report={report} />
          {report.bufferFrames !== null && report.bufferFrameChoices.length > 0 && (
            <BufferRow report={report} />
          )}
          <TimingRow report={report} />
        </>
      )}
    </Section>
  );
}

function DeviceRow({ side, report }: { side: 'input' | 'output'; report: DeviceReport }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wantedId = useAppSelector((state) => state.playback.choice.devices[`${side}Id`]);
  const label = t(`source.${side}Device`);
  const devices = report[`${side}s`];
  const nameInUse = report[side]?.name;
  if (devices.length === 0) {
    return (
      <View style={rowStyle}>
        <RowLabel label={label} note={nameInUse ?? t('source.systemDefault')} />
      </View>
    );
  }

  // A device that is gone leaves the choice to the system until it is back.
  const chosenId = devices.some(({ id }) => id === wantedId) ? wantedId : null;
  const systemsPick = chosenId === null && nameInUse ? ` · ${nameInUse}` : '';
  return (
    <SelectRow
      label={label}
      value={chosenId}
      options={[
        { value: null, label: t('source.systemDefault') + systemsPick },
        ...devices.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      onChange={(id) => dispatch(devicesChosen({ [`${side}Id`]: id }))}
    />
  );
}

function BufferRow({ report }: { report: DeviceReport }) {
  const { t } = useTranslation();
  const { typeset } = useParameterText();
  const dispatch = useAppDispatch();
  return (
    <SelectRow
      label={t('source.bufferSize')}
      value={report.bufferFrames}
      options={report.bufferFrameChoices.map((frames) => ({
        value: frames,
        label: t('source.bufferFrames', { frames }),
        note: typeset(`${((1000 * frames) / report.sampleRateHz).toFixed(1)} ms`),
      }))}
      onChange={(bufferFrames) => dispatch(devicesChosen({ bufferFrames }))}
    />
  );
}

/** A native shell knows neither figure until it has opened its device. */
function TimingRow({ report: { sampleRateHz, latencyMs } }: { report: DeviceReport }) {
  const { t } = useTranslation();
  const { typeset } = useParameterText();
  const formatNote = (text: string) => (sampleRateHz > 0 ? typeset(text) : t('source.knownAfterPlay'));
  return (
    <View style={rowStyle}>
      <RowLabel label={t('source.sampleRate')} note={formatNote(`${sampleRateHz / 1000} kHz`)} />
      <RowLabel label={t('source.latency')} note={formatNote(`${Math.round(latencyMs)} ms`)} />
    </View>
  );
}
