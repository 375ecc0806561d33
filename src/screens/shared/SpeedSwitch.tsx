import type { StyleProp, ViewStyle } from 'react-native';
import { Segmented } from '../../components/Segmented';
import { typography } from '../../components/theme';
import { useChoice } from './useChoice';

interface Props {
  style?: StyleProp<ViewStyle>;
  fontSize?: number;
  onLongPress?: () => void;
}

export function SpeedSwitch({ fontSize = typography.title.fontSize, ...rest }: Props) {
  return <Segmented size="large" labelStyle={{ fontSize }} {...useChoice('speedMode')} {...rest} />;
}
