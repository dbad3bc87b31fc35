import { fitForEase, type Girths, girthsOf } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Stack, Text } from '@/components';
import { useLengths } from '../shared/useLengths';

const AMPLE_CM = 10;

interface Props {
  ease: Girths;
  /** Partly measured from pictures, so ample room is rounded. */
  drawn?: boolean;
  /** Without a chart there is no size, so negative ease means a close cut, not a size too small. */
  hasChart?: boolean;
}

/** How much room there is at the chest, waist and hips, in words. */
export function EaseRow({ ease, drawn, hasChart = true }: Props) {
  const { t } = useTranslation('size');
  const { formatLength } = useLengths();
  const girths = girthsOf(ease);
  if (girths.length === 0) return null;
  const negativeEaseKey = hasChart ? 'ease.short' : 'ease.close';

  return (
    <AdaptiveRow gap="sm" align="flex-start">
      {girths.map(({ girth, cm }) => {
        const tight = hasChart && cm < 0;
        const feel = t(`ease.${tight ? 'tight' : fitForEase(cm)}`);
        const length = formatLength(drawn && cm >= AMPLE_CM ? Math.round(cm) : Math.abs(cm));
        return (
          <Stack key={girth} accessible fill testID={`ease-${girth.replace('Cm', '')}`}>
            <Text preset="label" colour={tight ? 'danger' : 'ink'}>
              {t('ease.at', { feel, girth: t(`measure.${girth}`).toLowerCase() })}
            </Text>
            <Text preset="caption" colour={tight ? 'danger' : 'muted'}>
              {t(cm < 0 ? negativeEaseKey : 'ease.spare', { length })}
            </Text>
          </Stack>
        );
      })}
    </AdaptiveRow>
  );
}
