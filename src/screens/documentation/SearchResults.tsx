import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Text as InlineText, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { excerptOf, searchManual, type SearchHit } from '../../services/manual/searchManual';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useManual } from './useManual';

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const { manual } = useManual();
  return (
    <FlashList
      // A new query starts again from its best hit.
      key={query}
      data={searchManual(manual, query)}
      renderItem={({ item }) => <HitRow hit={item} query={query} />}
      ListEmptyComponent={<EmptyState message={t('manual.noResults', { query })} />}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function HitRow({ hit: { chapterId, sectionIndex, section }, query }: { hit: SearchHit; query: string }) {
  const navigation = useAppNavigation();
  const { manual } = useManual();
  return (
    <Touchable
      onPress={() => navigation.navigate('Chapter', { chapterId, query, sectionIndex })}
      style={styles.hit}
    >
      {sectionIndex > 0 && (
        <Text variant="label" tone="quiet">
          {manual[chapterId].title}
        </Text>
      )}
      <Text variant="heading">{section.heading}</Text>
      <Text tone="quiet">
        {excerptOf(section.text, query).map(({ text, isMatch }, index) => (
          <InlineText key={index} style={isMatch && styles.match}>
            {text}
          </InlineText>
        ))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hit: {
    gap: space.xs,
    marginBottom: space.s,
    padding: space.l,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  match: { color: colors.ground, backgroundColor: colors.text },
});
