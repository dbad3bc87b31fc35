import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { Drawing, Figure, Stitches } from '@/components';
import type { DraftField } from './draft';

const TAPES: Record<DraftField, string> = {
  heightCm: 'M-26,0 H-88 V401 H-40',
  shouldersCm: 'M-43,78 H43',
  chestCm: 'M-35,110 Q0,122,35,110',
  waistCm: 'M-31,158 Q0,168,31,158',
  hipsCm: 'M-40,194 Q0,206,40,194',
  legCm: 'M0,214 V401',
};

interface Props {
  tapes: readonly DraftField[];
  /** The one to pick out from the rest. */
  active?: DraftField;
}

export function MeasureFigure({ tapes, active }: Props) {
  const { t } = useTranslation('measurements');
  return (
    <Drawing label={t('drawing')} viewBox="-102 -24 196 448">
      <Figure />
      {tapes.map(tape => (
        <G key={tape} opacity={active && tape !== active ? 0.2 : 1}>
          <Stitches d={TAPES[tape]} />
        </G>
      ))}
    </Drawing>
  );
}
