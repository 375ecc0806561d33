import { IconButton } from '../../../components/IconButton';
import { useChoice } from '../../shared/useChoice';
import { useOpenEntry } from '../ControlArea';

export function BypassButton() {
  const { label, value, onChange } = useChoice('bypass');
  return (
    <IconButton
      icon="power"
      label={label}
      isOn={value === 1}
      onPress={() => onChange(1 - value)}
      onLongPress={useOpenEntry('bypass')}
    />
  );
}
