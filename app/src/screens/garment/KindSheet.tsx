import { categorySchema, type Garment, SUBTYPES } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipGroup, Section, Sheet, Stack } from '@/components';

export type Kind = Pick<Garment, 'category' | 'subtype'>;

interface Props {
  open: boolean;
  kind: Kind;
  onChange: (kind: Kind) => void;
  onClose: () => void;
}

/** Chooses a category and, within it, a type. */
export function KindSheet({ open, kind, onChange, onClose }: Props) {
  const { t } = useTranslation(['garment', 'common']);
  return (
    <Sheet
      title={t('field.category')}
      testID="garment-kind-sheet"
      open={open}
      onClose={onClose}
      footer={<Button label={t('common:done')} testID="garment-kind-done" onPress={onClose} />}
    >
      <Stack gap="lg">
        <ChipGroup label={t('field.category')}>
          {categorySchema.options.map(category => (
            <Chip
              key={category}
              label={t(`category.${category}`)}
              testID={`garment-category-${category}`}
              selected={category === kind.category}
              onPress={() => {
                if (category !== kind.category)
                  onChange({ category, subtype: SUBTYPES[category][0] });
              }}
            />
          ))}
        </ChipGroup>
        <Section title={t('field.subtype')}>
          <ChipGroup label={t('field.subtype')}>
            {SUBTYPES[kind.category].map(subtype => (
              <Chip
                key={subtype}
                label={t(`subtype.${subtype}`)}
                testID={`garment-subtype-${subtype}`}
                selected={subtype === kind.subtype}
                onPress={() => onChange({ ...kind, subtype })}
              />
            ))}
          </ChipGroup>
        </Section>
      </Stack>
    </Sheet>
  );
}
