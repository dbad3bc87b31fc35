import type { Garment } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { AspectFit, Badge } from '@/components';
import { overPhoto, radius, space, themedStyles, TILE_ASPECT } from '@/theme';
import { LaidFlat } from './Collage';

const SQUARE = 22;

/** A large collage that fills the room it is given. It is `ruled` while it is being worked on. */
export function Table({ pieces, ruled }: { pieces: Garment[]; ruled?: boolean }) {
  const { t } = useTranslation('outfits');
  const styles = useStyles();
  const names = pieces.map(({ name }) => name).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={names ? t('collage', { names }) : t('builder.blank')}
      testID="outfit-collage"
      style={styles.table}
    >
      {ruled && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern id="squares" width={SQUARE} height={SQUARE} patternUnits="userSpaceOnUse">
              <Path
                d={`M${SQUARE},0 V${SQUARE} H0`}
                fill="none"
                stroke={overPhoto.tint}
                strokeWidth={0.7}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#squares)" />
        </Svg>
      )}
      <AspectFit testID="outfit-paper" aspect={TILE_ASPECT}>
        {() => <LaidFlat pieces={pieces} large />}
      </AspectFit>
      {ruled && pieces.length === 0 && (
        <View style={styles.blank}>
          <Badge on="photo" text={t('builder.blank')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  table: { flex: 1, borderRadius: radius.lg, backgroundColor: colours.tile, overflow: 'hidden' },
  blank: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
}));
