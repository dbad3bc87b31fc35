import type { ChartReading, FoundChart, Product } from '@hemline/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ask, PickerField, Picture, Stack, Text } from '@/components';
import { ReadingQuestion } from '../size/ReadingQuestion';
import { sizesIn, sureReading, useChartChoice } from '../size/useChartChoice';
import { PictureStrip } from './PictureStrip';
import { ProductReview } from './ProductReview';
import { ProductStage } from './ProductStage';
import { type ProductForm, useProductForm } from './useProductForm';

export function PageReview({ product }: { product: Product }) {
  const { t } = useTranslation(['shop', 'size']);
  const { productUrl, pictures, charts, category } = product;
  const [picture, setPicture] = useState(pictures[0]);
  const [chart, setChart] = useState(charts[0]);
  const { form, save, saving } = useProductForm(
    product,
    { productUrl, pictureUrl: picture.url },
    sureReading(chart),
  );
  const rows = useWatch({ control: form.control, name: 'sizeChart' });
  const unanswered = rows.length === 0 && !sureReading(chart) ? chart : undefined;

  const adopt = ({ sizeChart, chartKind }: ChartReading, chosen: FoundChart) => {
    setChart(chosen);
    form.setValue('sizeChart', sizeChart, { shouldValidate: true });
    form.setValue('chartKind', chartKind);
  };
  const choice = useChartChoice(adopt);
  const saveIfSettled: ProductForm['save'] = async next => {
    const question = t('review.unanswered', { returnObjects: true });
    if (!unanswered || (await ask(question))) await save(next);
  };

  return (
    <ProductReview
      form={form}
      save={saveIfSettled}
      saving={saving}
      category={category}
      pictures={
        <>
          <ProductStage backdrop={picture.backdrop} busy={saving.isPending}>
            <Picture contentFit="contain" uri={picture.preview} label={t('review.picture')} />
          </ProductStage>
          {pictures.length > 1 && (
            <PictureStrip pictures={pictures} chosen={picture} onChoose={setPicture} />
          )}
        </>
      }
      question={
        unanswered && (
          <Stack>
            <Text preset="strong">{t('size:question.title')}</Text>
            <ReadingQuestion chart={unanswered} onAnswer={reading => adopt(reading, unanswered)} />
          </Stack>
        )
      }
    >
      {chart && charts.length > 1 && (
        <PickerField
          label={t('review.whichChart')}
          value={chart.title ?? sizesIn(chart)}
          testID="shop-which-chart"
          onPress={() => choice.offer(charts)}
        />
      )}
      {choice.sheet}
    </ProductReview>
  );
}
