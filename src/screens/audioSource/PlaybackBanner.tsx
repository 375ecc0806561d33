import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { exportClosed } from '../../services/audioExport/audioExportSlice';
import { playPressed, problemDismissed, type PlaybackProblem } from '../../services/playback/playbackSlice';
import { useServices } from '../../services/Services';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { useParameterText } from '../shared/useParameterText';

const FILE_PROBLEMS: readonly PlaybackProblem[] = ['unplayable', 'tooLarge', 'tooLong'];

/** Says on every screen why the sound stopped, and how an export ended. */
export function PlaybackBanner() {
  return (
    <>
      <ProblemBanner />
      <ExportBanner />
    </>
  );
}

function ProblemBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSettings = useServices().standalone?.microphone.openSettings;
  const problem = useAppSelector((state) => state.playback.problem);
  if (problem === null) return null;

  function remedy() {
    if (problem === 'routeChanged' || problem === 'interrupted') {
      return { label: t('source.resume'), onPress: () => dispatch(playPressed()) };
    }
    if (problem !== 'denied' || !openSettings) return undefined;
    return { label: t('source.openSettings'), onPress: () => void openSettings() };
  }

  return (
    <Banner
      tone={FILE_PROBLEMS.includes(problem) ? 'error' : 'warning'}
      message={t(`source.problems.${problem}`)}
      action={remedy()}
      onDismiss={() => dispatch(problemDismissed())}
    />
  );
}

function ExportBanner() {
  const { t } = useTranslation();
  const { typeset } = useParameterText();
  const dispatch = useAppDispatch();
  const job = useAppSelector(({ audioExport }) => (audioExport.status === 'rendering' ? null : audioExport));
  const close = () => dispatch(exportClosed());
  if (job?.status === 'failed')
    return <Banner tone="error" message={t('source.export.failed')} onDismiss={close} />;
  if (job?.status !== 'saved') return null;
  const { fileName, reducedByDb } = job;
  const message =
    reducedByDb > 0
      ? t('source.export.savedQuieter', { fileName, amount: typeset(`${reducedByDb.toFixed(1)} dB`) })
      : t('source.export.saved', { fileName });
  return <Banner tone="info" message={message} onDismiss={close} />;
}
