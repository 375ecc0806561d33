import { StyleSheet } from 'react-native';
import { PanelText } from '../../../components/PanelText';
import { RadioGroup } from '../../../components/RadioGroup';
import { colors, radius, space } from '../../../components/theme';
import type { ParameterId } from '../../../services/patch/parameters';
import { useChoice } from '../../shared/useChoice';

/** Every choice of a parameter as a key, be there two or two dozen. */
export function ChoiceGrid({ id }: { id: ParameterId }) {
  return (
    <RadioGroup
      {...useChoice(id)}
      style={styles.grid}
      optionStyle={(isChosen) => [styles.key, isChosen && styles.chosen]}
      renderOption={({ label }, isChosen) => (
        <PanelText variant="control" tone={isChosen ? 'ground' : 'quiet'}>
          {label}
        </PanelText>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  key: {
    flexGrow: 1,
    flexBasis: '15%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inner,
    backgroundColor: colors.ground,
  },
  chosen: { backgroundColor: colors.text },
});
