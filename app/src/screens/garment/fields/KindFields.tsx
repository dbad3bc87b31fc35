import { categorySchema, SUBTYPES } from '@hemline/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipGroup, PickerField, Section, Sheet, Stack } from '@/components';
import type { DetailsControl } from '../detailsForm';

/** The category and, within it, the type. */
export function KindFields({ control }: { control: DetailsControl }) {
  const { t } = useTranslation(['garment', 'common']);
  const { field: category } = useController({ control, name: 'category' });
  const { field: subtype } = useController({ control, name: 'subtype' });
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const names = new Set([t(`category.${category.value}`), t(`subtype.${subtype.value}`)]);

  return (
    <>
      <PickerField
        label={t('field.category')}
        value={[...names].join(' · ')}
        testID="garment-kind"
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={t('field.category')}
        testID="garment-kind-sheet"
        open={open}
        onClose={close}
        footer={<Button label={t('common:done')} testID="garment-kind-done" onPress={close} />}
      >
        <Stack gap="lg">
          <ChipGroup label={t('field.category')}>
            {categorySchema.options.map(each => (
              <Chip
                key={each}
                label={t(`category.${each}`)}
                testID={`garment-category-${each}`}
                selected={each === category.value}
                onPress={() => {
                  if (each !== category.value) subtype.onChange(SUBTYPES[each][0]);
                  category.onChange(each);
                }}
              />
            ))}
          </ChipGroup>
          <Section title={t('field.subtype')}>
            <ChipGroup label={t('field.subtype')}>
              {SUBTYPES[category.value].map(each => (
                <Chip
                  key={each}
                  label={t(`subtype.${each}`)}
                  testID={`garment-subtype-${each}`}
                  selected={each === subtype.value}
                  onPress={() => subtype.onChange(each)}
                />
              ))}
            </ChipGroup>
          </Section>
        </Stack>
      </Sheet>
    </>
  );
}
