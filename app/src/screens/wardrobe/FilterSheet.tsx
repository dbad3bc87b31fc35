import { COLOUR_NAMES, type Garment, OCCASIONS, seasonSchema, swatchOf } from '@hemline/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipGroup,
  Row,
  Section,
  Sheet,
  SheetScroll,
  Stack,
  Swatch,
} from '@/components';
import { occasionLabel } from '../garment/labels';
import { toggled } from '../shared/toggled';
import { filterCount, type Filters, NO_FILTERS } from './browse';

interface Props {
  open: boolean;
  garments: Garment[];
  filters: Filters;
  /** How many garments pass as things stand. */
  matches: number;
  onChange: (changes: Partial<Filters>) => void;
  onClose: () => void;
}

export function FilterSheet({ open, garments, filters, matches, onChange, onClose }: Props) {
  const { t } = useTranslation(['wardrobe', 'garment']);
  const occasions = useMemo(
    () => [...new Set([...OCCASIONS, ...garments.flatMap(garment => garment.occasions)])],
    [garments],
  );

  const section = (
    name: keyof Filters,
    options: { value: string; label: string; swatch?: string }[],
  ) => {
    const chosen: string[] = filters[name];
    const title = t(`garment:field.${name}`);
    return (
      <Section title={title}>
        <ChipGroup label={title}>
          {options.map(({ value, label, swatch }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              leading={swatch !== undefined && <Swatch colour={swatch} />}
              testID={`filter-${value}`}
              selected={chosen.includes(value)}
              onPress={() => onChange({ [name]: toggled(chosen, value) })}
            />
          ))}
        </ChipGroup>
      </Section>
    );
  };

  const actions = (
    <Row gap="sm">
      <Button
        kind="quiet"
        label={t('filters.clear')}
        testID="filters-clear"
        disabled={filterCount(filters) === 0}
        onPress={() => onChange(NO_FILTERS)}
      />
      <Button
        fill
        label={t('filters.show', { count: matches })}
        testID="filters-show"
        onPress={onClose}
      />
    </Row>
  );
  return (
    <Sheet
      tall
      title={t('filters.title')}
      testID="filter-sheet"
      open={open}
      onClose={onClose}
      footer={actions}
    >
      <SheetScroll>
        <Stack gap="md">
          {section(
            'colours',
            COLOUR_NAMES.map(value => ({
              value,
              label: t(`garment:colour.${value}`),
              swatch: swatchOf(value),
            })),
          )}
          {section(
            'seasons',
            seasonSchema.options.map(value => ({ value, label: t(`garment:season.${value}`) })),
          )}
          {section(
            'occasions',
            occasions.map(value => ({ value, label: occasionLabel(value) })),
          )}
        </Stack>
      </SheetScroll>
    </Sheet>
  );
}
