import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/theme';

/** Hemline's mark: a dress whose hem is a row of stitches. */
export function Mark({ size }: { size: number }) {
  const { ink, thread } = useColours();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M24 7h3c.6 4 2.4 6.5 5 6.5S36.4 11 37 7h3c0 5 1 8 3 11l-3 9 9.5 20c-5.5 2-11.3 3-17.5 3s-12-1-17.5-3L24 27l-3-9c2-3 3-6 3-11Z"
        fill={ink}
        stroke={ink}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d="M12 53c6.3 2.4 13 3.6 20 3.6S45.7 55.4 52 53"
        fill="none"
        stroke={thread}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeDasharray="4.2 4.95"
      />
    </Svg>
  );
}
