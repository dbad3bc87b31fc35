import type { MeasurementsEstimate } from '@hemline/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, Notice, Stack, Text } from '@/components';
import { radius, space, themedStyles } from '@/theme';
import { UnitSwitch } from '../shared/UnitSwitch';
import { useLengths } from '../shared/useLengths';
import { type Draft, type DraftField, errorRanges, MEASURES } from './draft';
import { type DraftControl, MeasureField } from './MeasureField';
import { MeasureFigure } from './MeasureFigure';

interface Props {
  control: DraftControl;
  estimate: MeasurementsEstimate | null;
  /** Given where there is a photo to estimate from. */
  onEstimate?: () => void;
}

export function MeasurementsForm({ control, estimate, onEstimate }: Props) {
  const { t } = useTranslation('measurements');
  const styles = useStyles();
  const { formatHeight } = useLengths();
  const [active, setActive] = useState<DraftField>();
  const draft = useWatch({ control, compute: (values: Draft) => values });
  const ranges = errorRanges(draft, estimate);
  const estimated = estimate !== null && Object.keys(ranges).length > 0;
  const outdated = estimated && draft.heightCm !== null && draft.heightCm !== estimate.heightCm;

  return (
    <Stack gap="lg">
      <AdaptiveRow gap="lg">
        <Text preset="small" colour="muted" testID="measurements-basis" style={styles.lead}>
          {estimated
            ? t(estimate.heightAssumed ? 'form.assumed' : 'form.estimated', {
                height: formatHeight(estimate.heightCm),
              })
            : t('form.typed')}
        </Text>
        <UnitSwitch testID="measurements-unit" />
      </AdaptiveRow>
      <AdaptiveRow gap="lg" align="stretch">
        <Stack style={styles.guide}>
          <MeasureFigure
            tapes={active === 'heightCm' ? [...MEASURES, active] : MEASURES}
            active={active}
          />
          <Text preset="caption" centred testID="measurements-how" style={styles.how}>
            {t(`how.${active ?? 'none'}`)}
          </Text>
        </Stack>
        <Stack gap="sm" style={styles.fields}>
          {MEASURES.map(name => (
            <MeasureField
              key={name}
              control={control}
              name={name}
              errorCm={ranges[name]}
              onFocus={() => setActive(name)}
            />
          ))}
          <MeasureField control={control} name="heightCm" onFocus={() => setActive('heightCm')} />
        </Stack>
      </AdaptiveRow>
      {outdated && onEstimate && (
        <Notice testID="measurements-outdated" message={t('form.outdated')} />
      )}
      {onEstimate && (
        <Button
          kind="outline"
          compact
          label={t('height.estimate')}
          testID="measurements-estimate"
          onPress={onEstimate}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  lead: { flex: 1 },
  guide: { flex: 4, borderRadius: radius.lg, backgroundColor: colours.track },
  fields: { flex: 5 },
  how: { minHeight: 80, paddingHorizontal: space.md, paddingBottom: space.md },
}));
