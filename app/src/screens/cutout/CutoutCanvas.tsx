import { type HandleName, handleNameSchema, type Handles } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  DragHandle,
  fitWithin,
  Picture,
  type Size,
  type Spot,
  Sweep,
  useLayoutSize,
} from '@/components';
import { margin, overPhoto, radius, size, space, themedStyles } from '@/theme';

interface Props {
  label: string;
  cutout: Size & { uri: string | undefined };
  busy: boolean;
  handles: Handles;
  selected: HandleName | undefined;
  onSelect: (name: HandleName) => void;
  onMove: (name: HandleName, to: Spot) => void;
}

/** Leaves room for a handle on the picture's very edge. */
const INSET = size.touch / 2 + space.xs;

export function CutoutCanvas({ label, cutout, busy, handles, selected, onSelect, onMove }: Props) {
  const { t } = useTranslation('cutout');
  const styles = useStyles();
  const [paper, onLayout] = useLayoutSize();
  const room = { width: paper.width - 2 * INSET, height: paper.height - 2 * INSET };
  const { width, height } = fitWithin(room, cutout.width / cutout.height);
  const left = (paper.width - width) / 2;
  const top = (paper.height - height) / 2;

  const placed = handleNameSchema.options.flatMap(name => {
    const spot = handles[name];
    return spot ? [[name, { x: left + spot.x * width, y: top + spot.y * height }] as const] : [];
  });

  return (
    <View testID="cutout-canvas" style={styles.paper} onLayout={onLayout}>
      {width > 0 && (
        <>
          <View style={{ position: 'absolute', left, top, width, height }}>
            <Picture uri={cutout.uri} label={label} contentFit="fill" testID="cutout-picture" />
          </View>
          <Seams points={Object.fromEntries(placed)} />
          {placed.map(([name, at]) => (
            <DragHandle
              key={name}
              label={t(`handle.${name}`)}
              testID={`cutout-handle-${name}`}
              at={at}
              selected={name === selected}
              onSelect={() => onSelect(name)}
              onMove={({ x, y }) => onMove(name, { x: (x - left) / width, y: (y - top) / height })}
            />
          ))}
        </>
      )}
      {busy && <Sweep />}
    </View>
  );
}

function Seams({ points }: { points: Handles }) {
  const line = (from?: Spot, to?: Spot, through?: Spot) => {
    if (!from || !to) return '';
    if (!through) return `M${from.x},${from.y} L${to.x},${to.y}`;
    return `M${from.x},${from.y} Q${from.x},${through.y},${through.x},${through.y} Q${to.x},${through.y},${to.x},${to.y}`;
  };
  const d = [
    line(points.neckLeft, points.neckRight, points.neckline),
    line(points.armpitLeft, points.armpitRight),
    line(points.waistLeft, points.waistRight),
    line(points.hemLeft, points.hemRight),
  ].join('');
  const stitches = { d, fill: 'none', strokeLinecap: 'round', strokeDasharray: '6 8' } as const;

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path {...stitches} stroke={overPhoto.ink} strokeWidth={4} />
      <Path {...stitches} stroke={overPhoto.thread} strokeWidth={2} />
    </Svg>
  );
}

const useStyles = themedStyles(colours => ({
  paper: {
    flex: 1,
    marginTop: space.xs,
    marginHorizontal: margin.pictures,
    borderRadius: radius.lg,
    backgroundColor: colours.tile,
    overflow: 'hidden',
  },
}));
