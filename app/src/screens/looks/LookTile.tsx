import type { TryOn } from '@hemline/domain';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portrait, Stack, Sweep, Text, Tile } from '@/components';
import { usePicture } from '@/queries/pictures';
import { usePhotoUri } from '@/stores/referencePhoto';
import { space, TILE_ASPECT } from '@/theme';
import { describeLook } from '../result/useResultPicture';

const BADGES: Partial<Record<TryOn['status'], 'drawing' | 'failed' | 'undecided'>> = {
  queued: 'drawing',
  rendering: 'drawing',
  failed: 'failed',
  done: 'undecided',
};

export function LookTile({ tryOn, onPress }: { tryOn: TryOn; onPress: () => void }) {
  const { t } = useTranslation('looks');
  const picture = usePicture(tryOn.resultUrl).data;
  const before = usePhotoUri(tryOn.resultUrl ? undefined : tryOn.photoId) ?? undefined;
  const badge = BADGES[tryOn.status];
  const [result] = tryOn.results;
  const size = result?.size;
  const wide = result && result.width / result.height > TILE_ASPECT;
  const facts =
    badge === 'undecided'
      ? [t('until', { date: format(tryOn.expiresAt, 'd MMM') })]
      : [format(tryOn.createdAt, 'd MMM'), size && t('size', { size })];

  return (
    <>
      <Tile
        shows="photo"
        uri={wide ? undefined : (picture ?? before)}
        label={describeLook(tryOn)}
        badge={badge && t(badge)}
        testID="looks-look"
        onPress={onPress}
      >
        {wide && <Portrait uri={picture} recyclingKey={picture} framing={result} />}
        {badge === 'drawing' && <Sweep />}
      </Tile>
      <Stack style={styles.caption}>
        <Text preset="label" numberOfLines={1}>
          {tryOn.pieces.map(({ name }) => name).join(', ')}
        </Text>
        <Text preset="caption" colour="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ caption: { padding: space.xs, paddingBottom: space.md } });
