import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Row } from '../services/patch/parameterTable';
import { positionOf } from '../services/patch/taper';
import { KnobDial } from './KnobDial';
import { PanelText } from './PanelText';
import { Readout } from './Readout';
import { renderHints } from './renderHints';
import { Slider } from './slider/Slider';
import type { SliderControl } from './slider/SliderControl';

interface Props {
  control: SliderControl;
  label: string;
  size: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** A control that goes both ways from a neutral default lights its arc from there. */
function arcOrigin(row: Row): number {
  if (row.kind !== 'range' || row.taper !== 'linear') return 0;
  const goesBothWays = row.min < 0 || (row.unit === '%' && row.max > 100);
  return goesBothWays ? positionOf(row, row.defaultValue) : 0;
}

export function Knob({ control, label, size, color, style }: Props) {
  const position = useSharedValue(positionOf(control.row, control.value));
  return (
    <Slider control={control} position={position} style={[styles.knob, renderHints.block, style]}>
      <PanelText variant="label" tone="quiet" style={[styles.label, renderHints.block]}>
        {label}
      </PanelText>
      <KnobDial size={size} color={color} position={position} origin={arcOrigin(control.row)} />
      <Readout variant="value" style={styles.value}>
        {control.valueText}
      </Readout>
    </Slider>
  );
}

const styles = StyleSheet.create({
  knob: { alignItems: 'center' },
  label: { alignSelf: 'stretch', lineHeight: 16, textAlign: 'center' },
  // The dial is open at the bottom, which leaves the value room to move up.
  value: { marginTop: -2, textAlign: 'center' },
});
