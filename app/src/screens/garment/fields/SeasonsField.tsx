import { seasonSchema } from '@hemline/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Section } from '@/components';
import { toggled } from '../../shared/toggled';
import type { DetailsControl } from '../detailsForm';

export function SeasonsField({ control }: { control: DetailsControl }) {
  const { t } = useTranslation('garment');
  const { value, onChange } = useController({ control, name: 'seasons' }).field;
  return (
    <Section title={t('field.seasons')}>
      <ChipGroup label={t('field.seasons')}>
        {seasonSchema.options.map(season => (
          <Chip
            key={season}
            role="checkbox"
            label={t(`season.${season}`)}
            testID={`garment-season-${season}`}
            selected={value.includes(season)}
            onPress={() => onChange(toggled(value, season))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
