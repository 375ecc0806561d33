import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';

export function MoreButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon="more" label={t('main.more')} onPress={onPress} />;
}
