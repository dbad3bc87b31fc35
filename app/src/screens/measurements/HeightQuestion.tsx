import { ASSUMED_HEIGHT_CM } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Intro, Stack } from '@/components';
import { UnitSwitch } from '../shared/UnitSwitch';
import { useLengths } from '../shared/useLengths';
import { type DraftControl, MeasureField } from './MeasureField';
import { MeasureFigure } from './MeasureFigure';

export function HeightQuestion({ control }: { control: DraftControl }) {
  const { t } = useTranslation('measurements');
  const { formatHeight } = useLengths();
  const hint = t('height.hint', { height: formatHeight(ASSUMED_HEIGHT_CM) });
  return (
    <>
      <Intro title={t('height.title')} body={t('height.body')} />
      <AdaptiveRow gap="md">
        <Stack fill>
          <MeasureField control={control} name="heightCm" hint={hint} />
        </Stack>
        <UnitSwitch testID="measurements-unit" />
      </AdaptiveRow>
      <MeasureFigure tapes={['heightCm']} />
    </>
  );
}
