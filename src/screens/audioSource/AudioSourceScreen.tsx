import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import { space } from '../../components/theme';
import type { ScreenProps } from '../routes';
import { DeviceSection } from './DeviceSection';
import { ExportSection } from './ExportSection';
import { InputSection } from './InputSection';
import { SourceSection } from './SourceSection';
import { useTransport } from './useTransport';

export function AudioSourceScreen({ navigation }: ScreenProps<'AudioSource'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('source.title')} onBack={() => navigation.goBack()} actions={<PlayButton />}>
      <SourceSection />
      <InputSection />
      <DeviceSection />
      <ExportSection />
    </ScreenFrame>
  );
}

function PlayButton() {
  const { t } = useTranslation();
  const { isPlaying, togglePlay } = useTransport();
  const action = isPlaying ? 'pause' : 'play';
  return (
    <Button
      kind="primary"
      icon={action}
      label={t(`main.${action}`)}
      onPress={togglePlay}
      style={styles.play}
    />
  );
}

const styles = StyleSheet.create({ play: { minWidth: 104, marginRight: space.s } });
