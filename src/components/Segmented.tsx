import { StyleSheet, View } from 'react-native';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';
import { colors, radius, space } from './theme';

interface Props<Value> extends ChoiceProps<Value> {
  size?: 'regular' | 'large';
}

/** A few short choices side by side. */
export function Segmented<Value>({ size = 'regular', style, ...choice }: Props<Value>) {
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
            style={styles.label}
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
