import type { TryOn } from '@hemline/domain';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { Portrait, Sweep, Tile, TileCaption, type TileProps } from '@/components';
import { usePicture } from '@/queries/pictures';
import { usePhotoUri } from '@/stores/referencePhoto';
import { describeLook } from '../result/useResultPicture';

/** Taller than a garment's tile, to keep heads and feet. */
const ASPECT = 2 / 3;

const BADGES: Partial<Record<TryOn['status'], 'drawing' | 'failed'>> = {
  queued: 'drawing',
  rendering: 'drawing',
  failed: 'failed',
};

export function LookTile({
  tryOn,
  ...tile
}: { tryOn: TryOn } & Pick<TileProps, 'selected' | 'onPress'>) {
  const { t } = useTranslation('looks');
  const picture = usePicture(tryOn.resultUrl).data;
  const before = usePhotoUri(tryOn.resultUrl ? undefined : tryOn.photoId) ?? undefined;
  const badge = BADGES[tryOn.status];
  const [result] = tryOn.results;
  const size = result?.size;
  const wide = result && result.width / result.height > ASPECT;
  const isUndecided = tryOn.status === 'done';
  const facts = isUndecided
    ? [t('until', { date: format(tryOn.expiresAt, 'd MMM') })]
    : [format(tryOn.createdAt, 'd MMM'), size && t('size', { size })];

  return (
    <>
      <Tile
        shows="photo"
        aspect={ASPECT}
        uri={wide ? undefined : (picture ?? before)}
        label={describeLook(tryOn)}
        badge={badge && t(badge)}
        testID="looks-look"
        {...tile}
      >
        {wide && <Portrait uri={picture} recyclingKey={picture} framing={result} />}
        {badge === 'drawing' && <Sweep />}
      </Tile>
      <TileCaption
        title={tryOn.pieces.map(({ name }) => name).join(', ')}
        warning={isUndecided ? t('undecided') : undefined}
        facts={facts}
      />
    </>
  );
}
