import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Knob } from '../../components/Knob';
import { bandColors, colors } from '../../components/theme';
import { PARAMETERS, type ParameterId } from '../../services/patch/parameters';
import { useParameterText } from '../shared/useParameterText';
import { useSliderControl } from './useSliderControl';

interface Props {
  id: ParameterId;
  size: number;
  /** Without one, the knob shares its row equally with the others. */
  style?: StyleProp<ViewStyle>;
}

export const ParameterKnob = memo(function ParameterKnob({ id, size, style = styles.share }: Props) {
  const { band } = PARAMETERS[id];
  return (
    <Knob
      control={useSliderControl(id)}
      label={useParameterText().labelOf(id)}
      size={size}
      color={band === null ? colors.text : bandColors[band]}
      style={style}
    />
  );
});

const styles = StyleSheet.create({ share: { flex: 1 } });
