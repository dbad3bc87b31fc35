import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { margin, space, themedStyles } from '@/theme';
import { FontScaleLimit } from './FontScaleLimit';
import { AboveKeyboard, KeyboardScroll } from './keyboard';
import { SetKeyboardAccessory } from './KeyboardAccessory';
import { useLayoutSize } from './useLayoutSize';

interface Props {
  testID: string;
  header?: ReactNode;
  /** Pinned at the bottom, and above the keyboard when that is open. */
  footer?: ReactNode;
  /** `scroll` is a column of text and fields; `fill` hands the whole area to a list or picture. */
  layout?: 'scroll' | 'fill';
  /** The tab bar already clears the home bar. */
  inTab?: boolean;
  children: ReactNode;
}

export function Screen({ testID, header, footer, layout = 'scroll', inTab, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerSize, onFooterLayout] = useLayoutSize();
  const [accessory, setAccessory] = useState<ReactElement | null>(null);
  const safeArea = { paddingTop: insets.top, paddingBottom: inTab ? 0 : insets.bottom };

  return (
    <View testID={testID} style={[styles.screen, safeArea]}>
      <FontScaleLimit area="pinned">{header}</FontScaleLimit>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardScroll
          bottomOffset={footerSize.height + 2 * space.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.column}
        >
          <SetKeyboardAccessory value={setAccessory}>{children}</SetKeyboardAccessory>
        </KeyboardScroll>
      )}
      {footer || accessory ? (
        <AboveKeyboard>
          <View
            style={[styles.footer, layout === 'fill' && styles.underPictures]}
            onLayout={onFooterLayout}
          >
            <FontScaleLimit area="pinned">
              {footer}
              {accessory}
            </FontScaleLimit>
          </View>
        </AboveKeyboard>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  screen: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: margin.text,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  underPictures: { paddingHorizontal: margin.pictures },
  footer: {
    gap: space.sm,
    paddingHorizontal: margin.text,
    paddingVertical: space.md,
    backgroundColor: colours.page,
  },
}));
