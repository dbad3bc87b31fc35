import { type Garment, type Slot, SLOT_PLACES, slotOf, SLOTS } from '@hemline/domain';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, ChipGroup, FontScaleLimit, Icon, Stack, Text } from '@/components';
import { margin, space, TILE_ASPECT } from '@/theme';
import { GarmentTile } from '../shared/GarmentTile';
import { idsOf } from './usePieces';

/** Part of the next tile shows, so that the rail is seen to scroll. */
const TILES_ACROSS = 4.6;

interface Props {
  wardrobe: Garment[];
  pieces: Garment[];
  firstSlot: Slot;
  onToggle: (garment: Garment) => void;
}

export function SlotPicker({ wardrobe, pieces, firstSlot, onToggle }: Props) {
  const { t } = useTranslation('outfits');
  const [slot, setSlot] = useState(firstSlot);
  // What was chosen at the start leads the rail, and nothing moves under the thumb afterwards.
  const [leading] = useState(idsOf(pieces));
  const width = Math.min(useWindowDimensions().width / TILES_ACROSS, 96);
  const rank = ({ id, owned }: Garment) => (leading.includes(id) ? 0 : owned ? 1 : 2);
  const offered = wardrobe
    .filter(
      garment =>
        slotOf(garment.category) === slot && (garment.status !== 'returned' || rank(garment) === 0),
    )
    .sort((a, b) => rank(a) - rank(b));

  return (
    <FontScaleLimit area="pinned">
      <Stack gap="xs">
        <ChipGroup label={t('builder.slots')} scrolls>
          {SLOTS.map(each => {
            const taken = pieces.filter(({ category }) => slotOf(category) === each).length;
            const [name, places] = [t(`builder.slot.${each}`), SLOT_PLACES[each]];
            return (
              <Chip
                key={each}
                label={places > 1 ? t('builder.places', { slot: name, taken, places }) : name}
                leading={
                  taken > 0 && (
                    <Icon glyph={Check} size={14} colour={each === slot ? 'onInk' : 'ink'} />
                  )
                }
                testID={`builder-slot-${each}`}
                selected={each === slot}
                onPress={() => setSlot(each)}
              />
            );
          })}
        </ChipGroup>
        <Stack justify="center" style={{ height: width / TILE_ASPECT }}>
          {offered.length === 0 ? (
            <Text preset="small" colour="muted" centred testID="builder-none" style={styles.rail}>
              {t('builder.none')}
            </Text>
          ) : (
            <FlatList
              key={slot}
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              data={offered}
              extraData={pieces}
              contentContainerStyle={styles.rail}
              renderItem={({ item }) => (
                <View style={{ width }}>
                  <GarmentTile
                    garment={item}
                    badge={item.owned ? undefined : t('wished')}
                    selected={pieces.includes(item)}
                    testID="builder-garment"
                    onPress={() => onToggle(item)}
                  />
                </View>
              )}
            />
          )}
        </Stack>
      </Stack>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ rail: { gap: space.xs, paddingHorizontal: margin.pictures } });
