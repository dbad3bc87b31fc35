import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, FontScaleLimit, Icon, Stack, Text } from '@/components';
import type { Addition } from '@/stores/deviceRecord';
import { space } from '@/theme';
import { failureText } from '../shared/FailureNotice';
import { GarmentTile } from '../shared/GarmentTile';
import { PendingTile } from './PendingTile';
import { remedyFor } from './remedy';

export function AddedCard({ garment, onKind }: { garment: Garment; onKind: () => void }) {
  const { t } = useTranslation('garment');
  const navigation = useNavigation();
  return (
    <>
      <GarmentTile
        garment={garment}
        testID="addition-added"
        onPress={() => navigation.navigate('Garment', { id: garment.id })}
      />
      <FontScaleLimit area="pinned">
        <Stack align="flex-start" style={styles.caption}>
          <Text preset="label" numberOfLines={2}>
            {garment.name}
          </Text>
          <Chip
            role="button"
            label={t(`subtype.${garment.subtype}`)}
            leading={<Icon glyph={ChevronDown} size={16} />}
            testID="addition-kind"
            onPress={onKind}
          />
        </Stack>
      </FontScaleLimit>
    </>
  );
}

export function PendingCard({ addition }: { addition: Addition }) {
  const { t } = useTranslation('wardrobe');
  const { failure, retry, remove } = remedyFor(addition);
  return (
    <>
      <PendingTile addition={addition} />
      <FontScaleLimit area="pinned">
        <Stack style={styles.caption}>
          {addition.status === 'failed' && (
            <>
              <Text role="alert" preset="caption" colour="warning" testID="addition-error">
                {failureText(failure)}
              </Text>
              <ChipGroup label={t('add.notAdded')}>
                {retry && <Chip role="button" testID="addition-retry" {...retry} />}
                <Chip role="button" testID="addition-remove" {...remove} />
              </ChipGroup>
            </>
          )}
        </Stack>
      </FontScaleLimit>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as a name and a chip, so that the grid keeps still as garments arrive.
  caption: { minHeight: 80, paddingVertical: space.sm, paddingHorizontal: space.xs },
});
