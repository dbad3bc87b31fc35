import { type Category, categorySchema } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components';

interface Props {
  /** Null stands for every category. */
  value: Category | null;
  onChange: (category: Category | null) => void;
  testID: string;
}

export function CategoryChips({ value, onChange, testID }: Props) {
  const { t } = useTranslation('wardrobe');
  return (
    <ChipGroup label={t('categories')} scrolls>
      {[null, ...categorySchema.options].map(category => (
        <Chip
          key={category}
          label={category ? t(`category.${category}`) : t('all')}
          testID={`${testID}-${category ?? 'all'}`}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipGroup>
  );
}
