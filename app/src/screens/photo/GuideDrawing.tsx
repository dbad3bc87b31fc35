import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { Drawing, Figure } from '@/components';
import { useColours } from '@/theme';

const CORNERS = `M-88,4 V-14 Q-88,-26,-76,-26 H-58 M88,4 V-14 Q88,-26,76,-26 H58
  M-88,396 V414 Q-88,426,-76,426 H-58 M88,396 V414 Q88,426,76,426 H58`;
const VEST = `M-27,70 L-18,67 Q-13,88,0,88 Q13,88,18,67 L27,70 Q27,96,34,108 Q34,120,31,134
  Q28,148,29,156 Q30,164,33,173 Q0,179,-33,173 Q-30,164,-29,156 Q-28,148,-31,134
  Q-34,120,-34,108 Q-27,96,-27,70 Z`;
const LEGGINGS = `M-33,173 Q0,179,33,173 Q38,188,39,199 Q40,210,39,230 Q38,250,35,267
  Q32,284,33,298 Q34,312,32,330 Q30,348,27,362 H12 Q10,344,9,329 Q8,314,9,300 Q10,286,8,268
  Q6,250,4,230 Q2,210,0,210 Q-2,210,-4,230 Q-6,250,-8,268 Q-10,286,-9,300 Q-8,314,-9,329
  Q-10,344,-12,362 H-27 Q-30,348,-32,330 Q-34,312,-33,298 Q-32,284,-35,267 Q-38,250,-39,230
  Q-40,210,-39,199 Q-38,188,-33,173 Z`;

/** The photo that the guide asks for. */
export function GuideDrawing() {
  const { t } = useTranslation('photo');
  const { ink, muted, border } = useColours();
  return (
    <Drawing label={t('guide.drawing')} viewBox="-102 -44 204 488">
      <Path d={CORNERS} fill="none" stroke={ink} strokeWidth={3} strokeLinecap="round" />
      <Figure />
      <Path d={VEST} fill={border} stroke={muted} strokeWidth={1.5} strokeLinejoin="round" />
      <Path d={LEGGINGS} fill={ink} stroke={ink} strokeWidth={1.5} strokeLinejoin="round" />
    </Drawing>
  );
}
