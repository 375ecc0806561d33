import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be taken back. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <ButtonRow>
        <Button label={t('common.cancel')} onPress={onCancel} />
        <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
