import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import { Drawing, HungPiece, Stitches } from '@/components';
import { type, useColours } from '@/theme';

const SIZES = [
  { name: 'S', y: 62 },
  { name: 'M', y: 124, chosen: true },
  { name: 'L', y: 186 },
];

export function ShopDrawing() {
  const { t } = useTranslation('shop');
  const { ink, onInk, thumb, thread, border } = useColours();
  return (
    <Drawing label={t('drawing')} viewBox="0 -24 340 296">
      <Rect
        transform="translate(52 0)"
        width={132}
        height={248}
        rx={22}
        fill={thumb}
        stroke={ink}
        strokeWidth={2}
      />
      <G transform="translate(118 20) scale(0.6)">
        <HungPiece piece="dress" fill="ink" />
      </G>
      <Path d="M106,12 H130 M72,192 H146" stroke={ink} strokeWidth={4} strokeLinecap="round" />
      <Path d="M72,205 H104" stroke={border} strokeWidth={4} strokeLinecap="round" />
      <Rect
        transform="translate(70 217)"
        width={96}
        height={16}
        rx={8}
        fill="none"
        stroke={ink}
        strokeWidth={1.5}
      />
      <Stitches d="M92,97 Q118,106,146,97 C200,80,196,128,240,124" />
      {SIZES.map(({ name, y, chosen }) => (
        <G key={name}>
          <Rect
            transform={`translate(244 ${y - 23})`}
            width={46}
            height={46}
            rx={12}
            fill={chosen ? thread : thumb}
          />
          <Text
            transform={`translate(267 ${y + 7})`}
            textAnchor="middle"
            fontFamily={type.strong.fontFamily}
            fontSize={20}
            fill={chosen ? onInk : ink}
          >
            {name}
          </Text>
        </G>
      ))}
    </Drawing>
  );
}
