import { createContext, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';

const MAX_FONT_SCALE = 2;

/** The narrowest window, in points, in which each kind of area fits its text at a scale of 1. */
const MIN_WINDOW_WIDTH = {
  /** Text that wraps but does not scroll, such as a footer. */
  pinned: 260,
  /** Text that cannot wrap, such as a title, a tab or a table cell. */
  singleLine: 300,
};

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export const useMaxFontScale = () => use(MaxFontScaleContext);

interface Props {
  area: keyof typeof MIN_WINDOW_WIDTH;
  children: ReactNode;
}

/** Limits the system font scale of the text inside it to what fits the window. */
export function FontScaleLimit({ area, children }: Props) {
  const { width } = useWindowDimensions();
  const maxFontScale = clamp(width / MIN_WINDOW_WIDTH[area], 1, useMaxFontScale());
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}

/** True where text is scaled too far to share a row with other content. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(fontScale, useMaxFontScale()) > width / MIN_WINDOW_WIDTH.pinned;
}
