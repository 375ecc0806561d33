import { useTranslation } from 'react-i18next';
import { pausePressed, playPressed } from '../../services/playback/playbackSlice';
import { demoLoopAt } from '../../services/playback/sourceChoice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

/** What a Play button needs. */
export function useTransport() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => state.playback.transport !== 'stopped');
  const { sourceType, fileUri, fileName } = useAppSelector((state) => state.playback.choice);
  const loop = demoLoopAt(fileUri);
  const nameOfFile = loop ? t(`source.loops.${loop}`) : (fileName ?? '');
  return {
    isPlaying,
    togglePlay: () => void dispatch(isPlaying ? pausePressed() : playPressed()),
    sourceName: sourceType === 'input' ? t('source.input') : nameOfFile,
  };
}
