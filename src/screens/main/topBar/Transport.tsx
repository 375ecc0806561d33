import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useTransport } from '../../audioSource/useTransport';
import { useAppNavigation } from '../../shared/useAppNavigation';

/** Play and Audio Source. Where there is room, the source's name stands in for its icon. */
export function Transport({ showsSource }: { showsSource: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPlaying, togglePlay, sourceName } = useTransport();
  const action = isPlaying ? 'pause' : 'play';
  const playButton = <IconButton icon={action} label={t(`main.${action}`)} onPress={togglePlay} />;
  const openSource = () => navigation.navigate('AudioSource');

  if (!showsSource) {
    return (
      <>
        {playButton}
        <IconButton icon="wave" label={t('main.audioSource')} onPress={openSource} />
      </>
    );
  }
  return (
    <Panel style={styles.transport}>
      {playButton}
      <Touchable aria-label={t('main.audioSource')} onPress={openSource} style={styles.source}>
        <Text variant="value" numberOfLines={1}>
          {sourceName}
        </Text>
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', flexShrink: 1, marginLeft: space.m, marginRight: space.xs },
  source: { flexShrink: 1, justifyContent: 'center', paddingRight: space.l },
});
