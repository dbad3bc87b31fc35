import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components';
import type { DetailsControl } from '../detailsForm';
import { KindSheet } from '../KindSheet';

/** The category and, within it, the type. */
export function KindFields({ control }: { control: DetailsControl }) {
  const { t } = useTranslation(['garment', 'common']);
  const { field: category } = useController({ control, name: 'category' });
  const { field: subtype } = useController({ control, name: 'subtype' });
  const [open, setOpen] = useState(false);
  const names = new Set([t(`category.${category.value}`), t(`subtype.${subtype.value}`)]);

  return (
    <>
      <PickerField
        label={t('field.category')}
        value={[...names].join(' · ')}
        testID="garment-kind"
        onPress={() => setOpen(true)}
      />
      <KindSheet
        open={open}
        kind={{ category: category.value, subtype: subtype.value }}
        onChange={kind => {
          category.onChange(kind.category);
          subtype.onChange(kind.subtype);
        }}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
