import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AspectFit, PhotoStage, useLayoutSize } from '@/components';
import { margin, space, TILE_ASPECT } from '@/theme';

const MIN_HEIGHT = 220;

interface Props {
  uri: string | undefined;
  overlay?: ReactNode;
  children: ReactNode;
}

/** The owner's photo, as large as the text below it allows. */
export function PhotoAbove({ uri, overlay, children }: Props) {
  const { t } = useTranslation('photo');
  const [{ width }, onLayout] = useLayoutSize();
  const [aspect, setAspect] = useState(TILE_ASPECT);
  const maxHeight = width > 0 ? Math.max(width / aspect, MIN_HEIGHT) : undefined;
  return (
    <ScrollView contentContainerStyle={styles.column}>
      <View style={[styles.photo, { maxHeight }]} onLayout={onLayout}>
        <AspectFit aspect={aspect} testID="photo-frame">
          {() => (
            <PhotoStage
              uri={uri}
              label={t('title')}
              onLoad={({ source }) => setAspect(source.width / source.height)}
            >
              {overlay}
            </PhotoStage>
          )}
        </AspectFit>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: margin.pictures,
    paddingVertical: space.xs,
  },
  photo: { flex: 1, minHeight: MIN_HEIGHT },
});
