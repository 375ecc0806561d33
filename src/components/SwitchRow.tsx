import { StyleSheet, View } from 'react-native';
import { RowLabel, rowStyle, type RowLabelProps } from './RowLabel';
import { colors } from './theme';
import { Touchable } from './Touchable';

interface Props extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  onLongPress?: () => void;
  disabled?: boolean;
}

export function SwitchRow({ label, note, isOn, onChange, ...rest }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      {...rest}
      onPress={() => onChange(!isOn)}
      style={rowStyle}
    >
      <RowLabel label={label} note={note} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 4, borderRadius: 14, backgroundColor: colors.line },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.text },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.ground },
});
