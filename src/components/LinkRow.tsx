import { Icon } from './Icon';
import { RowLabel, rowStyle, type RowLabelProps } from './RowLabel';
import { colors } from './theme';
import { Touchable } from './Touchable';

/** A row that leads to a screen or a sheet. */
export function LinkRow({ onPress, ...words }: RowLabelProps & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={rowStyle}>
      <RowLabel {...words} />
      <Icon name="forward" size={18} color={colors.quiet} />
    </Touchable>
  );
}
