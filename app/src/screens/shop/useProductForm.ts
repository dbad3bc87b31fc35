import { type Charted, productDetailsSchema, type Product } from '@hemline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showToast } from '@/components';
import { importProduct, type ProductPicture } from '@/queries/shop';
import { describeLengthIssue } from '../shared/textLimits';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { chartDraftSchema } from '../size/chartDraft';

const optionalTextSchema = productDetailsSchema.shape.brand
  .unwrap()
  .transform(text => text || null);
const formSchema = productDetailsSchema.extend({
  name: optionalTextSchema,
  brand: optionalTextSchema,
  sizeChart: chartDraftSchema,
});

type Next = 'wishlist' | 'tryOn';

interface Saving {
  details: z.output<typeof formSchema>;
  next: Next;
}

/** A found product's editable details, and the saving of them. */
export function useProductForm(
  { title, brand }: Pick<Product, 'title' | 'brand'>,
  picture: ProductPicture,
  { sizeChart, chartKind }: Charted = { sizeChart: [], chartKind: 'garment' },
) {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const [id] = useState(() => randomUUID());
  const form = useForm({
    resolver: zodResolver(formSchema, { error: describeLengthIssue }),
    defaultValues: { name: title ?? '', brand: brand ?? '', sizeChart, chartKind },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const saving = useMutation({
    mutationFn: ({ details }: Saving) => importProduct(id, details, picture),
  });

  const open = (next: Next) => {
    allowLeaving();
    navigation.dispatch(StackActions.replace('Garment', { id }));
    if (next === 'tryOn') navigation.navigate('TryOn', { garmentIds: [id] });
    else showToast(t('review.saved'));
  };
  const save = (next: Next) =>
    form.handleSubmit(details =>
      saving.mutate({ details, next }, { onSuccess: () => open(next) }),
    )();

  return { form, save, saving };
}

export type ProductForm = ReturnType<typeof useProductForm>;
