import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { findNameProblem, tidyName } from '../../services/presets/presetNames';

interface Props {
  title: string;
  confirmLabel: string;
  initialName: string;
  /** If this rejects, the sheet says so and stays open with the name as typed. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, confirmLabel, initialName, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialName);
  const [error, setError] = useState<string>();
  const [isSaving, setSaving] = useState(false);

  function edit(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  function submit(): void {
    const name = tidyName(typed);
    const problem = findNameProblem(name);
    setError(problem ? t(`presets.nameProblem.${problem}`) : undefined);
    if (problem || isSaving) return;
    setSaving(true);
    onSubmit(name).then(onClose, () => {
      setSaving(false);
      setError(t('presets.saveFailed'));
    });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label={t('presets.name')}
        value={typed}
        error={error}
        onChangeText={edit}
        onSubmitEditing={submit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label={t('common.cancel')} onPress={onClose} />
        <Button kind="primary" label={confirmLabel} onPress={submit} />
      </ButtonRow>
    </Sheet>
  );
}
