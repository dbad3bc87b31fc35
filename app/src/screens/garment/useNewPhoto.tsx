import type { Garment } from '@hemline/domain';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, showToast } from '@/components';
import { replaceGarmentPhoto } from '@/queries/garments';
import { requireOnline } from '@/services/connection';
import { discardCopy } from '@/services/pictures/files';
import { pickPicture, type PictureSource } from '@/services/pictures/pick';
import { preparePicture } from '@/services/pictures/prepare';
import { failureText } from '../shared/FailureNotice';
import { getGalleryFallback } from '../shared/galleryFallback';
import { PhotoSources } from '../shared/PhotoSources';

/** Gives a garment another photo, and keeps its outfits, wear and the details that were edited. */
export function useNewPhoto({ id, needsFrontPhoto }: Garment) {
  const { t } = useTranslation('garment');
  const [choosing, setChoosing] = useState(false);
  const mutationKey = ['newPhoto', id];
  const replacement = useMutation({
    mutationKey,
    mutationFn: async (source: PictureSource) => {
      setChoosing(false);
      requireOnline();
      const raw = await pickPicture(source);
      if (!raw) return;
      const { uri, bytes } = await preparePicture(raw, 'garment');
      discardCopy(uri);
      await replaceGarmentPhoto(id, { bytes });
    },
    onError: error => {
      const action = getGalleryFallback(error, () => replacement.mutate('gallery'));
      showToast(failureText(error), action);
    },
  });
  const label = t(needsFrontPhoto ? 'frontPhoto.action' : 'replacePhoto');

  return {
    label,
    busy: useIsMutating({ mutationKey }) > 0,
    start: () => setChoosing(true),
    sheet: (
      <Sheet
        title={label}
        testID="new-photo-sheet"
        open={choosing}
        onClose={() => setChoosing(false)}
      >
        <PhotoSources onChoose={source => replacement.mutate(source)} />
      </Sheet>
    ),
  };
}
