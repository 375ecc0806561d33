import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { exportPreset } from '../../services/presets/exportPresets';
import { findFactoryPreset } from '../../services/presets/factoryPresets';
import { deletePreset, duplicatePreset, renamePreset } from '../../services/presets/organisePresets';
import type { PresetSummary } from '../../services/presets/preset';
import type { PresetTask } from '../../services/presets/presetTasks';
import { useServices } from '../../services/Services';
import { useAppDispatch } from '../../services/store/hooks';
import { NameSheet } from './NameSheet';

interface Props {
  preset: PresetSummary;
  onLoad: (preset: PresetSummary) => void;
  onClose: () => void;
}

export function PresetActions({ preset, onLoad, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const program = useServices().standalone && preset.program;
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose');

  const run = (task: (target: PresetSummary) => PresetTask) => () => {
    onClose();
    void dispatch(task(preset));
  };

  if (step === 'rename') {
    return (
      <NameSheet
        title={t('presets.rename')}
        confirmLabel={t('presets.rename')}
        initialName={preset.name}
        onSubmit={(name) => dispatch(renamePreset(preset, name))}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        title={t('presets.deleteTitle')}
        message={t('presets.deleteMessage', { name: preset.name })}
        confirmLabel={t('presets.delete')}
        onConfirm={run(deletePreset)}
        onCancel={onClose}
      />
    );
  }
  // iOS shows its save dialog over this sheet, and would take it away if the sheet closed first.
  const exportThenClose = () => void dispatch(exportPreset(preset)).then(onClose);
  return (
    <Sheet title={preset.name} onClose={onClose}>
      {program !== null && <Text tone="quiet">{t('presets.program', { program })}</Text>}
      <Button kind="primary" label={t('presets.load')} onPress={() => onLoad(preset)} />
      <ButtonRow>
        <Button icon="copy" label={t('presets.duplicate')} onPress={run(duplicatePreset)} />
        <Button icon="export" label={t('presets.export')} onPress={exportThenClose} />
      </ButtonRow>
      {findFactoryPreset(preset.id) ? (
        <Text variant="note" tone="quiet">
          {t('presets.readOnly')}
        </Text>
      ) : (
        <ButtonRow>
          <Button icon="edit" label={t('presets.rename')} onPress={() => setStep('rename')} />
          <Button icon="trash" label={t('presets.delete')} onPress={() => setStep('delete')} />
        </ButtonRow>
      )}
    </Sheet>
  );
}
