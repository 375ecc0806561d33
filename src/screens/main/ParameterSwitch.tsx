import { SwitchRow } from '../../components/SwitchRow';
import type { ParameterId } from '../../services/patch/parameters';
import { useChoice } from '../shared/useChoice';

interface Props {
  id: ParameterId;
  note?: string;
  onLongPress?: () => void;
}

export function ParameterSwitch({ id, ...rest }: Props) {
  const { label, value, onChange } = useChoice(id);
  return <SwitchRow label={label} isOn={value === 1} onChange={(isOn) => onChange(Number(isOn))} {...rest} />;
}
