import type { Garment } from '@hemline/domain';
import { useMemo } from 'react';
import { type DimensionValue, Platform, StyleSheet, View } from 'react-native';
import { Picture, TileFace } from '@/components';
import { usePicture } from '@/queries/pictures';
import { overPhoto } from '@/theme';
import { flatLay, PAPER, type Placed } from './flatLay';

interface Props {
  pieces: Garment[];
  /** Large enough to need the full cut-outs. */
  large?: boolean;
}

/** An outfit laid flat on a tile. */
export function Collage(props: Props) {
  return (
    <TileFace uri={undefined}>
      <LaidFlat {...props} />
    </TileFace>
  );
}

/** The pieces alone, filling a parent that has a tile's proportions. */
export function LaidFlat({ pieces, large }: Props) {
  const placed = useMemo(() => flatLay(pieces), [pieces]);
  return placed.map(place => <LaidPiece key={place.piece.id} {...place} large={large} />);
}

const share = (length: number, whole: number): DimensionValue => `${(length / whole) * 100}%`;

function LaidPiece({
  piece,
  left,
  top,
  width,
  height,
  turn,
  large,
}: Placed<Garment> & Pick<Props, 'large'>) {
  const thumbnail = usePicture(piece.thumbnailUrl).data;
  const uri = usePicture(large ? piece.imageUrl : null).data ?? thumbnail;
  const place = {
    left: share(left, PAPER.width),
    top: share(top, PAPER.height),
    width: share(width, PAPER.width),
    height: share(height, PAPER.height),
    transform: [{ rotate: `${turn}deg` }],
  };
  return (
    <View testID="collage-piece" style={[styles.piece, place]}>
      <Picture uri={uri} contentFit="contain" />
    </View>
  );
}

const styles = StyleSheet.create({
  piece: {
    position: 'absolute',
    // Each follows the cut-out's outline, where a box shadow would draw its frame.
    ...Platform.select({
      ios: {
        shadowColor: overPhoto.tint,
        shadowOpacity: 1,
        shadowRadius: 2,
        shadowOffset: { width: 0, height: 1 },
      },
      default: { filter: `drop-shadow(0px 1px 2px ${overPhoto.tint})` },
    }),
  },
});
