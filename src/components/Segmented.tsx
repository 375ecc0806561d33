import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';
import { colors, radius, space } from './theme';

interface Props<Value> extends ChoiceProps<Value> {
  size?: 'regular' | 'large';
  labelStyle?: StyleProp<TextStyle>;
}

/** A few short choices side by side. */
export function Segmented<Value>({ size = 'regular', style, labelStyle, ...choice }: Props<Value>) {
  return (
    <RadioGroup
      {...choice}
      style={[styles.track, size === 'large' && styles.large, style]}
      optionStyle={() => styles.segment}
      renderOption={({ label }, isChosen) => (
        <View style={[styles.face, isChosen && styles.chosen]}>
          <Text
            variant={size === 'large' ? 'title' : 'control'}
            tone={isChosen ? 'ground' : 'quiet'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.label, labelStyle]}
          >
            {label}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  large: { minHeight: 60 },
  segment: { flex: 1, padding: 3, borderRadius: radius.control },
  face: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderRadius: radius.inner,
  },
  chosen: { backgroundColor: colors.text },
  label: { textAlign: 'center' },
});
