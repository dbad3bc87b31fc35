import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack, Sweep, TileFace } from '@/components';
import { useSession } from '@/queries/session';
import { adapters } from '@/services/settings';
import { photoPathOf, useActivity } from '@/stores/additions';
import type { Addition } from '@/stores/deviceRecord';

/** A photo that is not yet a garment, and how far it has got. */
export function PendingTile({ addition: { id, status, failure } }: { addition: Addition }) {
  const { t } = useTranslation('wardrobe');
  const path = photoPathOf(useSession().account?.profileId ?? '', id);
  const activity = useActivity(all => all[id]);
  const { data: uri } = useQuery({
    queryKey: ['waitingPhoto', path],
    queryFn: () => adapters.mediaStore.getUrl(path),
    enabled: activity !== 'copying',
    networkMode: 'always',
    staleTime: Infinity,
  });

  const busy = typeof activity === 'number';
  const still = t(status === 'failed' ? 'add.notAdded' : 'add.waiting');
  const progress = (sent: number) =>
    sent < 1 ? t('add.sending', { percent: Math.floor(sent * 100) }) : t('add.analysing');
  const badge = busy ? progress(activity) : still;
  return (
    <View accessible role="img" aria-label={badge} testID={`addition-${status}`}>
      <TileFace uri={uri ?? undefined} shows="photo" badge={badge}>
        {busy && <Sweep />}
        {status === 'failed' && (uri === null || failure === 'not_a_picture') && (
          <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
            <Icon glyph={ImageOff} size={32} />
          </Stack>
        )}
      </TileFace>
    </View>
  );
}
