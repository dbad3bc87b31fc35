import { G, Path } from 'react-native-svg';
import { type ColourRole, useColours } from '@/theme';

const HANGER = 'M-10,19 Q-10,8,0,8 Q10,8,10,18 Q10,24,4,28 Q0,31,0,41 M-22,52 L0,41 L22,52';

const OUTLINES = {
  shirt: `M-22,52 Q0,72,22,52 L56,66 Q62,69,66,76 L84,110 L58,123 L46,104 V188 Q0,195,-46,188
    V104 L-58,123 L-84,110 L-66,76 Q-62,69,-56,66 Z`,
  dress: `M-22,52 Q0,84,22,52 L33,57 Q30,82,39,92 L29,130 L62,240 Q0,256,-62,240 L-29,130 L-39,92
    Q-30,82,-33,57 Z M-29,130 Q0,136,29,130`,
  trousers:
    'M-38,52 H38 Q47,84,50,236 H14 L0,108 L-14,236 H-50 Q-47,84,-38,52 Z M-40,64 H40 M0,64 V92',
};

/** A garment on a hanger, inside a drawing. Its hook is at x = 0, just below y = 0. */
export function HungPiece({ piece, fill }: { piece: keyof typeof OUTLINES; fill: ColourRole }) {
  const colours = useColours();
  return (
    <G stroke={colours.ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
      <Path d={HANGER} fill="none" />
      <Path d={OUTLINES[piece]} fill={colours[fill]} />
    </G>
  );
}
