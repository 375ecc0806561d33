import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/ScreenFrame';
import { CHAPTER_IDS } from '../../services/manual/chapterIds';
import { MATCH_ANCHOR_ID, renderChapter } from '../../services/manual/renderChapter';
import { useServices } from '../../services/Services';
import type { ScreenProps } from '../routes';
import { chapterPage } from './chapterPage';
import { useManual } from './useManual';

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>) {
  const { t } = useTranslation();
  const { HtmlView } = useServices();
  const { language, manual } = useManual();
  const { chapterId, query, sectionIndex } = route.params;
  const chapter = manual[chapterId];
  const nextId = CHAPTER_IDS[CHAPTER_IDS.indexOf(chapterId) + 1];
  const html = useMemo(
    () => chapterPage(language, chapter.title, renderChapter(chapter, query, sectionIndex)),
    [language, chapter, query, sectionIndex],
  );

  return (
    <ScreenFrame
      title={t('manual.title')}
      onBack={() => navigation.goBack()}
      scrolls={false}
      actions={
        nextId && (
          <Button
            kind="plain"
            label={t('manual.next')}
            onPress={() => navigation.replace('Chapter', { chapterId: nextId })}
          />
        )
      }
    >
      <HtmlView html={html} title={chapter.title} anchorId={query ? MATCH_ANCHOR_ID : null} />
    </ScreenFrame>
  );
}
