import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Buttons that share a line, and wrap when their labels are long. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  cell: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
