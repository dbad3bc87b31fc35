import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { Drawing, HungPiece, Stitches } from '@/components';
import { useColours } from '@/theme';

const PIECES = ['shirt', 'dress', 'trousers'] as const;
const STARS = ['-190,-46', '-84,-74', '24,-40', '214,-30'];

/** Clothes waiting on a rail under the moon. */
export function NightDrawing() {
  const { t } = useTranslation('batch');
  const { ink, page, muted } = useColours();
  return (
    <Drawing label={t('drawing')} viewBox="-270 -125 540 410">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={2}>
        <Path d="M128,-94 A34,34,0,1,0,166,-50 A30,30,0,0,1,128,-94 Z" fill={page} stroke={ink} />
        <Path d={STARS.map(at => `M${at} m-7,0 h14 m-7,-7 v14`).join(' ')} stroke={muted} />
        <Path d="M-900,13 H900" stroke={ink} strokeWidth={3} />
        {PIECES.map((piece, place) => (
          <G key={piece} transform={`translate(${(place - 1) * 160})`}>
            <HungPiece piece={piece} fill="page" />
          </G>
        ))}
        <Stitches d="M-52,230 Q0,244,54,230" />
      </G>
    </Drawing>
  );
}
