import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, TILE_ASPECT } from '@/theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { type ControlProps, Tappable } from './Tappable';

interface FaceProps {
  uri: string | undefined;
  /** A cut-out sits on paper with room around it; a photo fills the tile. */
  shows?: 'cutout' | 'photo';
  aspect?: number;
  badge?: string;
  children?: ReactNode;
}

/** A tile that is only looked at. */
export function TileFace({
  uri,
  shows = 'cutout',
  aspect = TILE_ASPECT,
  badge,
  children,
}: FaceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { aspectRatio: aspect }]}>
      <View style={styles[shows]}>
        <Picture
          uri={uri}
          recyclingKey={uri}
          contentFit={shows === 'photo' ? 'cover' : 'contain'}
        />
      </View>
      {children}
      {badge !== undefined && (
        <View style={styles.badge}>
          <Badge text={badge} on="photo" />
        </View>
      )}
    </View>
  );
}

export interface TileProps extends FaceProps, ControlProps {
  /** Given where tiles are picked from. */
  selected?: boolean;
}

export function Tile({ uri, shows, aspect, badge, children, selected, ...control }: TileProps) {
  const styles = useStyles();
  const role = selected === undefined ? 'button' : 'checkbox';
  const label = badge === undefined ? control.label : `${control.label}, ${badge}`;
  return (
    <Tappable {...control} label={label} role={role} aria-checked={selected}>
      <TileFace uri={uri} shows={shows} aspect={aspect} badge={badge}>
        {children}
        {selected && (
          <View style={styles.ring}>
            <View style={styles.tick}>
              <Icon glyph={Check} size={16} colour="onInk" />
            </View>
          </View>
        )}
      </TileFace>
    </Tappable>
  );
}

const useStyles = themedStyles(colours => ({
  tile: {
    borderRadius: radius.md,
    backgroundColor: colours.tile,
    overflow: 'hidden',
  },
  photo: { flex: 1 },
  cutout: { flex: 1, margin: '9%' },
  badge: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.sm,
    alignItems: 'center',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: 2,
    borderColor: colours.ink,
    borderRadius: radius.md,
  },
  tick: { padding: space.xs, borderRadius: radius.round, backgroundColor: colours.ink },
}));
