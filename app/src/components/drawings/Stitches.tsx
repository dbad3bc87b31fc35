import { Path } from 'react-native-svg';
import { type ColourRole, useColours } from '@/theme';

/** A line of thread inside a drawing: a hem, or where a tape measure goes. */
export function Stitches({ d, colour = 'thread' }: { d: string; colour?: ColourRole }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={useColours()[colour]}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeDasharray="5 6"
    />
  );
}
