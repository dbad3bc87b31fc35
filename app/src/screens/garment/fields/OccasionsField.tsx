import { GARMENT_LIMITS, OCCASIONS } from '@hemline/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Field, IconButton, Section, Stack } from '@/components';
import { toggled } from '../../shared/toggled';
import { type DetailsControl, withOccasion } from '../detailsForm';
import { occasionLabel } from '../labels';

export function OccasionsField({ control }: { control: DetailsControl }) {
  const { t } = useTranslation('garment');
  const { value, onChange } = useController({ control, name: 'occasions' }).field;
  const { field: typed } = useController({ control, name: 'typedOccasion' });
  const full = value.length >= GARMENT_LIMITS.occasions;
  const add = () => {
    onChange(withOccasion(value, typed.value));
    typed.onChange('');
  };

  return (
    <Stack gap="md">
      <Section title={t('field.occasions')}>
        <ChipGroup label={t('field.occasions')}>
          {[...new Set([...OCCASIONS, ...value])].map(occasion => (
            <Chip
              key={occasion}
              role="checkbox"
              label={occasionLabel(occasion)}
              testID={`garment-occasion-${occasion}`}
              selected={value.includes(occasion)}
              disabled={full && !value.includes(occasion)}
              onPress={() => onChange(toggled(value, occasion))}
            />
          ))}
        </ChipGroup>
      </Section>
      {!full && (
        <Field
          label={t('edit.otherOccasion')}
          testID="garment-other-occasion"
          maxLength={GARMENT_LIMITS.occasionCharacters}
          value={typed.value}
          onChangeText={typed.onChange}
          onSubmitEditing={add}
          trailing={
            <IconButton
              kind="bare"
              icon={Plus}
              label={t('edit.addOccasion')}
              testID="garment-add-occasion"
              onPress={add}
            />
          }
        />
      )}
    </Stack>
  );
}
