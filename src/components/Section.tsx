import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from './Panel';
import { Text } from './Text';
import { space } from './theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Panel style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" tone="quiet">
        {title}
      </Text>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ section: { gap: space.s, padding: space.l } });
