import type { StackScreenProps } from '@react-navigation/stack';
import type { ChapterId } from '../services/manual/chapterIds';

// React Navigation needs a type alias here: an interface has no implicit index signature.
export type Routes = {
  Main: undefined;
  Presets: undefined;
  AudioSource: undefined;
  Documentation: undefined;
  /** With a `query`, the chapter marks its matches and opens at the one in section `sectionIndex`. */
  Chapter: { chapterId: ChapterId; query?: string; sectionIndex?: number };
  Settings: undefined;
  Licences: undefined;
  Midi: undefined;
  Stage: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
