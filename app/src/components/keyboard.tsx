import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Keeps the focused field `bottomOffset` points above the keyboard. */
export function KeyboardScroll(props: ScrollViewProps & { bottomOffset: number }): ReactNode {
  return <KeyboardAwareScrollView keyboardDismissMode="interactive" {...props} />;
}

/** Fills the room that the keyboard leaves, as a chat must. */
export function KeyboardRoom({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}
