import Svg, { G, Path } from 'react-native-svg';
import { Stitches, useDrawingSide } from '@/components';
import { useColours } from '@/theme';

const TROUSERS = 'M104,72 H160 L168,188 H141 L132,110 L123,188 H96 Z M104,81 H160 M132,81 V98';
const TEE = `M62,14 Q76,26,90,14 L112,22 L130,50 L113,59 L106,48 V100 Q76,105,46,100 V48 L39,59 L22,50
  L40,22 Z`;
const SHOE = `M26,148 Q36,155,45,145 L60,160 Q82,163,83,173 V178 H24 Z M24,172 H82 M49,155 L53,152
  M54,160 L58,157`;

/** A tee, trousers and a shoe, laid flat. */
export function OutfitDrawing({ side = 200 }: { side?: number }) {
  const { ink, track } = useColours();
  const fitted = useDrawingSide(side);
  return (
    <Svg aria-hidden width={fitted} height={fitted} viewBox="-4 0 200 200">
      <G fill={track} stroke={ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d={TROUSERS} />
        <Path d={TEE} />
        <Path d={SHOE} />
      </G>
      <Stitches d="M53,93 Q76,97,99,93" />
    </Svg>
  );
}
