import { useTranslation } from 'react-i18next';
import { Chip, Row, Stack } from '@/components';
import type { UnitKey } from './lengthText';

interface Props {
  units: UnitKey[];
  onPress: (unit: UnitKey) => void;
}

/** The keys that a phone's decimal keypad lacks for typing `36 in`. */
export function UnitKeys({ units, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={t('unit.label')} gap="sm">
      {units.map(unit => (
        <Stack key={unit} fill>
          <Chip
            role="button"
            label={t(`unitKey.${unit}`)}
            testID={`unit-key-${unit}`}
            onPress={() => onPress(unit)}
          />
        </Stack>
      ))}
    </Row>
  );
}
