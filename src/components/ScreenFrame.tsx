import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { READING_WIDTH, space } from './theme';

interface Props {
  title: string;
  onBack: () => void;
  /** Sits at the end of the title bar. */
  actions?: ReactNode;
  /** Turn this off when the content scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A title bar over one readable column: the frame of every screen but Main and Stage. */
export function ScreenFrame({ title, onBack, actions, scrolls = true, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.fill}>
      <View style={[styles.column, styles.bar]}>
        <IconButton icon="back" label={t('common.back')} onPress={onBack} />
        <Text role="heading" aria-level={1} variant="title" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        {actions}
      </View>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.column, styles.content]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
  },
  content: { gap: space.m, paddingHorizontal: space.m, paddingBottom: space.m },
});
