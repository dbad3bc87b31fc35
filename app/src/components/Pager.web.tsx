import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';
import type * as native from './Pager';
import { useLayoutSize } from './useLayoutSize';

const SETTLED_MS = 150;

export const Pager: typeof native.Pager = ({ page, onPageChange, testID, pages }) => {
  const strip = useRef<ScrollView>(null);
  const [size, onLayout] = useLayoutSize();
  const animated = !useReducedMotion();
  const { width } = size;

  useEffect(() => {
    strip.current?.scrollTo({ x: page * width, animated });
  }, [page, width, animated]);

  const settle = useDebouncedCallback((offset: number, wanted: number) => {
    const nearest = Math.round(offset / width);
    if (wanted === page && Math.abs(offset - nearest * width) < 1) onPageChange(nearest);
  }, SETTLED_MS);

  return (
    <ScrollView
      ref={strip}
      testID={testID}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => settle(nativeEvent.contentOffset.x, page)}
    >
      {pages.map((content, index) => (
        <div key={content.key} inert={index !== page}>
          <View style={size}>{content}</View>
        </div>
      ))}
    </ScrollView>
  );
};
