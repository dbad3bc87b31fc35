import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

interface Props {
  page: number;
  onPageChange: (page: number) => void;
  testID: string;
  /** Each with a key. */
  pages: ReactElement[];
}

/** Full-width pages side by side, which fill the room available. */
export function Pager({ page, onPageChange, testID, pages }: Props): ReactNode {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(page);
  const shown = useRef(page);
  const still = useReducedMotion();

  useEffect(() => {
    if (shown.current === page) return;
    shown.current = page;
    pager.current?.[still ? 'setPageWithoutAnimation' : 'setPage'](page);
  }, [page, still]);

  return (
    <PagerView
      ref={pager}
      testID={testID}
      initialPage={initialPage}
      style={{ flex: 1 }}
      onPageSelected={({ nativeEvent: { position } }) => {
        shown.current = position;
        onPageChange(position);
      }}
    >
      {pages.map(content => (
        <View key={content.key}>{content}</View>
      ))}
    </PagerView>
  );
}
