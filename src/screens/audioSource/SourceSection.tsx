import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceList } from '../../components/ChoiceList';
import { Section } from '../../components/Section';
import { pickFile } from '../../services/playback/pickFile';
import { fileChosen, inputChosen } from '../../services/playback/playbackSlice';
import { DEMO_LOOPS, demoUri } from '../../services/playback/sourceChoice';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';

/** Stands in the list beside the files' URIs. */
const INPUT = 'input';

function formatDuration(durationS: number): string {
  const seconds = Math.max(1, Math.round(durationS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function SourceSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sourceType, fileUri, pickedUri, fileName } = useAppSelector((state) => state.playback.choice);
  const durationS = useAppSelector((state) => state.playback.durationS);
  const [isPicking, setPicking] = useState(false);
  const chosen = sourceType === 'input' ? INPUT : (fileUri ?? '');

  function fileOption(uri: string, label: string, kind: string) {
    const status = durationS === null ? t('source.loading') : formatDuration(durationS);
    return { value: uri, label, note: uri === chosen ? `${kind} · ${status}` : kind };
  }

  function pick(): void {
    setPicking(true);
    void dispatch(pickFile()).then(() => setPicking(false));
  }

  return (
    <Section title={t('source.source')}>
      <ChoiceList
        label={t('source.source')}
        value={chosen}
        options={[
          { value: INPUT, label: t('source.input'), note: t('source.inputNote') },
          ...DEMO_LOOPS.map((loop) =>
            fileOption(demoUri(loop), t(`source.loops.${loop}`), t(`source.loopNotes.${loop}`)),
          ),
          ...(pickedUri === null ? [] : [fileOption(pickedUri, fileName ?? '', t('source.ownFile'))]),
        ]}
        onChange={(value) => dispatch(value === INPUT ? inputChosen() : fileChosen(value))}
      />
      <Button
        icon="import"
        label={t(isPicking ? 'source.loading' : 'source.chooseFile')}
        aria-busy={isPicking}
        onPress={pick}
      />
    </Section>
  );
}
