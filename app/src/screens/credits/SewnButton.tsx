import Svg, { Circle, Path } from 'react-native-svg';
import { useColours } from '@/theme';

const HOLES = [-7, 7].flatMap(cx => [-7, 7].map(cy => ({ cx, cy })));

/** A credit, drawn as a coin that is a button. */
export function SewnButton({ size }: { size: number }) {
  const { ink, thumb, thread, border } = useColours();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-32 -32 64 64">
      <Circle r={30} fill={thumb} stroke={ink} strokeWidth={2} />
      <Circle r={22} fill="none" stroke={border} strokeWidth={1.5} />
      {HOLES.map((hole, index) => (
        <Circle key={index} {...hole} r={3} fill={ink} />
      ))}
      <Path d="M-7,-7 L7,7 M7,-7 L-7,7" stroke={thread} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  );
}
