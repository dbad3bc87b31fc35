import { type Category, isSized } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Header, Notice, Panel, Row, Screen, Stack } from '@/components';
import { useOnline } from '@/services/connection';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';
import { AdviceSummary } from '../size/AdviceSummary';
import { soundRows } from '../size/chartDraft';
import { SizeChartEditor } from '../size/SizeChartEditor';
import type { ProductForm } from './useProductForm';

interface Props extends ProductForm {
  category: Category | null;
  pictures: ReactNode;
  /** Takes the advice's place until it is answered. */
  question?: ReactNode;
  /** Above the size chart. */
  children?: ReactNode;
}

/** What was found, to be checked before it joins the wishlist. */
export function ProductReview({
  form: { control },
  save,
  saving,
  category,
  pictures,
  question,
  children,
}: Props) {
  const { t } = useTranslation(['shop', 'garment']);
  const navigation = useNavigation();
  const online = useOnline();
  const { field: chart, fieldState } = useController({ control, name: 'sizeChart' });
  const { field: kind } = useController({ control, name: 'chartKind' });
  const { errors } = useFormState({ control });
  const brand = useWatch({ control, name: 'brand' });
  const piece = {
    category: category ?? 'top',
    brand,
    sizeChart: soundRows(chart.value),
    chartKind: kind.value,
    boughtSize: null,
  };
  const sized = isSized(piece.category);

  const buttonFor = (next: Parameters<typeof save>[0]) => ({
    fill: true,
    busy: saving.isPending && saving.variables.next === next,
    disabled: saving.isPending || !online,
    onPress: () => void save(next),
  });
  const actions = (
    <>
      <ConnectionNotice message={t('review.offline')} />
      {Object.keys(errors).length > 0 && (
        <Notice tone="problem" message={t('garment:edit.invalid')} testID="shop-invalid" />
      )}
      <FailureNotice error={saving.error} testID="shop-save-error" />
      <Row gap="sm" align="stretch">
        <Button
          {...buttonFor('wishlist')}
          kind="outline"
          label={t('review.save')}
          testID="shop-save"
        />
        <Button {...buttonFor('tryOn')} label={t('review.tryOn')} testID="shop-try-on" />
      </Row>
    </>
  );

  return (
    <Screen
      testID="shop-review"
      header={<Header title={t('review.title')} onBack={() => navigation.goBack()} />}
      footer={actions}
    >
      <Stack gap="sm">
        {pictures}
        {sized && <Panel testID="shop-advice">{question ?? <AdviceSummary piece={piece} />}</Panel>}
      </Stack>
      <FormField
        control={control}
        name="name"
        label={t('review.name')}
        placeholder={t('review.namePlaceholder')}
        testID="shop-name"
      />
      <FormField
        control={control}
        name="brand"
        label={t('review.brand')}
        hint={sized ? t('review.brandHint') : undefined}
        testID="shop-brand"
        autoCapitalize="words"
      />
      {children}
      {sized && (
        <SizeChartEditor
          rows={chart.value}
          kind={kind.value}
          onChangeRows={chart.onChange}
          onChangeKind={kind.onChange}
          showProblems={fieldState.invalid}
        />
      )}
    </Screen>
  );
}
