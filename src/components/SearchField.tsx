import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      icon="search"
      label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        query !== '' && (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
