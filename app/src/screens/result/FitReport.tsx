import type { DrawnFit, TryOn, TryOnResult } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { Panel, Row, Stack, Stitches, Text } from '@/components';
import { useLengths } from '../shared/useLengths';
import { EaseRow } from '../size/EaseRow';
import { FitIndicator } from '../size/FitIndicator';

/** How each piece sits in the picture on show. */
export function FitReport({ tryOn, result }: { tryOn: TryOn; result: TryOnResult }) {
  const { t } = useTranslation(['result', 'size']);
  return tryOn.pieces.map(({ name }, index) => {
    const drawn = result.fits[index];
    if (!drawn) return null;
    const girths = (drawn.estimatedGirths ?? [])
      .map(girth => t(`size:measure.${girth}`).toLowerCase())
      .join(', ');
    const hasChart = drawn.hasChart ?? (index > 0 || tryOn.sizes.length > 0);
    const caveats = [
      !hasChart && t('size:advice.noChart'),
      drawn.approximate ? t('approximate') : girths && t('approximateAt', { girths }),
    ];
    return (
      <Panel key={index} testID="result-fit">
        <Stack>
          <FitIndicator fit={drawn.fit} />
          <Text preset="caption" colour="muted" testID="result-basis">
            {[name, ...caveats].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <EaseRow drawn hasChart={hasChart} ease={drawn.ease} />
        <Hem {...drawn.hem} />
      </Panel>
    );
  });
}

/** A photo cannot place a hem more closely than this. */
const HEM_TOLERANCE_CM = 1.5;

function Hem({ landmark, aboveCm }: DrawnFit['hem']) {
  const { t } = useTranslation('result');
  const { formatLength } = useLengths();
  const distance = Math.abs(aboveCm);
  const side = aboveCm > 0 ? 'above' : 'below';
  return (
    <Row gap="sm">
      <Svg aria-hidden width={32} height={4}>
        <Stitches d="M2,2 H30" />
      </Svg>
      <Text preset="label" testID="result-hem" style={{ flex: 1 }}>
        {t(`hem.${distance < HEM_TOLERANCE_CM ? 'at' : side}`, {
          length: formatLength(Math.round(distance)),
          landmark: t(`hem.landmark.${landmark}`),
        })}
      </Text>
    </Row>
  );
}
