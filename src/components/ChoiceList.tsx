import { StyleSheet, View } from 'react-native';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { RowLabel, rowStyle } from './RowLabel';
import { colors } from './theme';

/** Choices one above the other, for long or many labels. */
export function ChoiceList<Value>(choice: ChoiceProps<Value>) {
  return (
    <RadioGroup
      {...choice}
      optionStyle={() => rowStyle}
      renderOption={({ label, note }, isChosen) => (
        <>
          <View style={[styles.dot, isChosen && styles.chosen]} />
          <RowLabel label={label} note={note} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 1.5, borderColor: colors.quiet },
  chosen: { borderWidth: 6, borderColor: colors.text },
});
