import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PhotoStage } from '@/components';
import { margin, space } from '@/theme';

interface Props {
  uri: string | undefined;
  overlay?: ReactNode;
  children: ReactNode;
}

/** The owner's photo, as large as the text below it allows. */
export function PhotoAbove({ uri, overlay, children }: Props) {
  const { t } = useTranslation('photo');
  return (
    <ScrollView contentContainerStyle={styles.column}>
      <View style={styles.photo}>
        <PhotoStage uri={uri} label={t('title')}>
          {overlay}
        </PhotoStage>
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
  photo: { flex: 1, minHeight: 220 },
});
