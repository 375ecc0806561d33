import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, TOUCH_TARGET } from './theme';

export interface RowLabelProps {
  label: string;
  note?: string;
}

/** The words of a list row. They take the room that the row's control leaves. */
export function RowLabel({ label, note }: RowLabelProps) {
  return (
    <View style={styles.words}>
      <Text variant="item">{label}</Text>
      {note !== undefined && (
        <Text variant="note" tone="quiet">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: TOUCH_TARGET },
  words: { flex: 1, paddingVertical: space.xs },
});

export const rowStyle = styles.row;
