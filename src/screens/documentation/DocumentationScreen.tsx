import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LinkRow } from '../../components/LinkRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { CHAPTER_IDS } from '../../services/manual/chapterIds';
import type { ScreenProps } from '../routes';
import { SearchResults } from './SearchResults';
import { useManual } from './useManual';

export function DocumentationScreen({ navigation }: ScreenProps<'Documentation'>) {
  const { t } = useTranslation();
  const { manual } = useManual();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  return (
    <ScreenFrame title={t('manual.title')} onBack={() => navigation.goBack()} scrolls={false}>
      <SearchField label={t('manual.search')} query={typed} onChange={setTyped} />
      {query ? (
        <SearchResults query={query} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Section title={t('manual.chapters')}>
            {CHAPTER_IDS.map((chapterId) => (
              <LinkRow
                key={chapterId}
                label={manual[chapterId].title}
                note={manual[chapterId].summary}
                onPress={() => navigation.navigate('Chapter', { chapterId })}
              />
            ))}
          </Section>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
