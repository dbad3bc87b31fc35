import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { Drawing, HungPiece, Stitches } from '@/components';
import { useColours } from '@/theme';

const PIECES = ['shirt', 'dress', 'shirt', 'trousers', 'dress'] as const;

/** A phone's frame travelling along a rail of clothes. */
export function RailDrawing() {
  const { t } = useTranslation('scan');
  const { ink, thread } = useColours();
  return (
    <Drawing label={t('guide.drawing')} viewBox="-270 -50 540 340">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M-900,13 H900" stroke={ink} strokeWidth={3} />
        {PIECES.map((piece, place) => (
          <G
            key={place}
            transform={`translate(${(place - 2) * 190})`}
            opacity={place === 2 ? 1 : 0.55}
          >
            <HungPiece piece={piece} fill="page" />
          </G>
        ))}
        <Rect
          transform="translate(-104, -22)"
          width={208}
          height={250}
          rx={22}
          stroke={ink}
          strokeWidth={4}
        />
        <Stitches d="M-70,258 H66" />
        <Path d="M60,249 L71,258 L60,267" stroke={thread} strokeWidth={2.5} />
      </G>
    </Drawing>
  );
}
