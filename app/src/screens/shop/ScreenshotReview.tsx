import CropIcon from 'lucide-react-native/icons/crop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AspectFit, IconButton, Picture } from '@/components';
import { space } from '@/theme';
import { CropEditor } from './CropEditor';
import { ProductReview } from './ProductReview';
import { ProductStage } from './ProductStage';
import type { ScreenshotFinding } from './useFinding';
import { useProductForm } from './useProductForm';

export function ScreenshotReview({ finding }: { finding: ScreenshotFinding }) {
  const { t } = useTranslation('shop');
  const { screenshot, productUrl, category } = finding;
  const [crop, setCrop] = useState(finding.crop);
  const [isCropping, setCropping] = useState(false);
  const product = useProductForm(finding, { productUrl, screenshot, crop });
  if (isCropping)
    return (
      <CropEditor
        screenshot={screenshot}
        initial={crop}
        onChange={setCrop}
        onClose={() => setCropping(false)}
      />
    );

  const [across, down] = [crop.right - crop.left, crop.bottom - crop.top];
  const cropped = (
    <ProductStage backdrop={finding.backdrop} busy={product.saving.isPending}>
      <AspectFit
        testID="shop-cropped"
        aspect={(across * screenshot.width) / (down * screenshot.height)}
      >
        {frame => {
          const [width, height] = [frame.width / across, frame.height / down];
          return (
            <View style={styles.frame}>
              <View
                style={{
                  position: 'absolute',
                  width,
                  height,
                  left: -crop.left * width,
                  top: -crop.top * height,
                }}
              >
                <Picture uri={screenshot.uri} label={t('review.picture')} contentFit="fill" />
              </View>
            </View>
          );
        }}
      </AspectFit>
      <View style={styles.adjust}>
        <IconButton
          icon={CropIcon}
          label={t('crop.adjust')}
          testID="shop-crop"
          disabled={product.saving.isPending}
          onPress={() => setCropping(true)}
        />
      </View>
    </ProductStage>
  );
  return <ProductReview {...product} category={category} pictures={cropped} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  adjust: { position: 'absolute', right: space.sm, bottom: space.sm },
});
