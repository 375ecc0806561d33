import type { KeyboardEvent } from 'react';

// What react-native-web adds for a mouse and keyboard. Phones ignore it.
declare module 'react-native' {
  interface ViewProps {
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface PressableStateCallbackType {
    readonly hovered?: boolean;
  }
}
