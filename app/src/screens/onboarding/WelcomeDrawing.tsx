import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import { Drawing, Figure, Stitches } from '@/components';
import { type, useColours } from '@/theme';

const DRESS = `M-27,70 L-18,67 Q-13,92,0,92 Q13,92,18,67 L27,70 Q27,96,35,108 Q35,130,30,150
  Q46,200,57,264 Q0,280,-57,264 Q-46,200,-30,150 Q-35,130,-35,108 Q-27,96,-27,70 Z`;
const FOLDS = 'M-30,150 Q0,157,30,150 M-13,166 Q-20,210,-24,250 M15,172 Q21,210,25,240';

const HEMS = [
  { size: 'S', y: 230 },
  { size: 'M', y: 264, chosen: true },
  { size: 'L', y: 298 },
];

export function WelcomeDrawing() {
  const { t } = useTranslation('onboarding');
  const { ink, onInk, border } = useColours();
  return (
    <Drawing label={t('welcome.drawing')} viewBox="-200 -28 400 456">
      <Figure />
      <Path d={DRESS} fill={ink} stroke={ink} strokeWidth={2} strokeLinejoin="round" />
      <Path d={FOLDS} fill="none" stroke={onInk} strokeOpacity={0.3} strokeLinecap="round" />
      <Path d="M-82,116 H-22" stroke={border} />
      <Tag x={-132} y={116} width={108} text={t('welcome.fit')} />
      <Stitches d="M-62,274 Q0,291,62,274 Q84,266,106,264" />
      {HEMS.map(({ size, y, chosen }) => (
        <G key={size}>
          {!chosen && <Path d={`M84,${y} H106`} stroke={border} />}
          <Tag x={126} y={y} width={40} text={size} chosen={chosen} />
        </G>
      ))}
    </Drawing>
  );
}

function Tag(props: { x: number; y: number; width: number; text: string; chosen?: boolean }) {
  const { x, y, width, text, chosen } = props;
  const { ink, onInk, thumb, thread } = useColours();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        transform={`translate(${-width / 2} -15)`}
        width={width}
        height={30}
        rx={15}
        fill={chosen ? thread : thumb}
      />
      <Text
        transform="translate(0 5)"
        textAnchor="middle"
        fontFamily={type.label.fontFamily}
        fontSize={15}
        fill={chosen ? onInk : ink}
      >
        {text}
      </Text>
    </G>
  );
}
