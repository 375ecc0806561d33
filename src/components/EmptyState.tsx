import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, space } from './theme';

/** Stands where a list has nothing to show, and says why. */
export function EmptyState({ message, isLoading = false }: { message: string; isLoading?: boolean }) {
  return (
    <View role="status" style={styles.empty}>
      {isLoading && <ActivityIndicator color={colors.quiet} aria-hidden />}
      <Text tone="quiet" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.m, padding: space.xl },
  message: { textAlign: 'center' },
});
