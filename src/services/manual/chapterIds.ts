export const CHAPTER_IDS = ['overview', 'bands', 'speed', 'amp', 'room', 'crossovers', 'plugin'] as const;
export type ChapterId = (typeof CHAPTER_IDS)[number];
