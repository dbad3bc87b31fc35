import type { Product } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Row, Text, Tile } from '@/components';
import { space } from '@/theme';

type ShopPicture = Product['pictures'][number];

interface Props {
  pictures: ShopPicture[];
  chosen: ShopPicture;
  onChoose: (picture: ShopPicture) => void;
}

export function PictureStrip({ pictures, chosen, onChoose }: Props) {
  const { t } = useTranslation('shop');
  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="group" aria-label={t('review.pictures')} gap="xs">
          {pictures.map((picture, index) => (
            <View key={picture.url} style={styles.tile}>
              <Tile
                shows="photo"
                uri={picture.preview}
                label={t('review.numbered', { number: index + 1, count: pictures.length })}
                testID={`shop-picture-${index + 1}`}
                selected={picture === chosen}
                onPress={() => onChoose(picture)}
              />
            </View>
          ))}
        </Row>
      </ScrollView>
      <Text preset="caption" colour="muted" style={styles.hint}>
        {t('review.pictureHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ tile: { width: 60 }, hint: { marginBottom: space.xs } });
