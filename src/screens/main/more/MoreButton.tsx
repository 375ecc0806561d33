import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { MoreSheet } from './MoreSheet';

export function MoreButton() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isFocused = useIsFocused();
  return (
    <>
      <IconButton icon="more" label={t('main.more')} onPress={() => setOpen(true)} />
      {isOpen && isFocused && <MoreSheet onClose={() => setOpen(false)} />}
    </>
  );
}
