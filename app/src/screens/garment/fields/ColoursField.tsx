import { COLOUR_NAMES, GARMENT_LIMITS, swatchOf } from '@hemline/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Icon, Section, Sheet, Swatch } from '@/components';
import { toggled } from '../../shared/toggled';
import type { DetailsControl } from '../detailsForm';
import { colourLabel } from '../labels';

export function ColoursField({ control }: { control: DetailsControl }) {
  const { t } = useTranslation('garment');
  const { value, onChange } = useController({ control, name: 'colours' }).field;
  // A colour found in the photo is on no palette, so it stays on offer once switched off.
  const [original] = useState(value);
  const [choosing, setChoosing] = useState(false);
  const full = value.length >= GARMENT_LIMITS.colours;

  const chip = (colour: string) => (
    <Chip
      key={colour}
      role="checkbox"
      label={colourLabel(colour)}
      testID={`garment-colour-${colour.slice(1)}`}
      leading={<Swatch colour={colour} />}
      selected={value.includes(colour)}
      disabled={full && !value.includes(colour)}
      onPress={() => {
        onChange(toggled(value, colour));
        setChoosing(false);
      }}
    />
  );

  return (
    <Section title={t('field.colours')}>
      <ChipGroup label={t('field.colours')}>
        {[...new Set([...original, ...value])].map(chip)}
        {!full && (
          <Chip
            role="button"
            label={t('edit.addColour')}
            testID="garment-add-colour"
            leading={<Icon glyph={Plus} size={16} />}
            onPress={() => setChoosing(true)}
          />
        )}
      </ChipGroup>
      <Sheet
        title={t('edit.addColour')}
        testID="garment-colour-sheet"
        open={choosing}
        onClose={() => setChoosing(false)}
      >
        <ChipGroup label={t('field.colours')}>{COLOUR_NAMES.map(swatchOf).map(chip)}</ChipGroup>
      </Sheet>
    </Section>
  );
}
