export const ChapterScreen = () => null;
