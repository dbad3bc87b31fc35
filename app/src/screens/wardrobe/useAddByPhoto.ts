import type { Garment } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import { useAddGarment } from '@/queries/garments';
import { requireOnline } from '@/services/connection';
import { failureOf } from '@/services/failure';
import { discardCopy } from '@/services/pictures/files';
import { pickPicture, type PictureSource } from '@/services/pictures/pick';
import { type PreparedPicture, preparePicture } from '@/services/pictures/prepare';

/** A garment on its way to the server. */
export interface PendingGarment {
  id: string;
  uri: string;
  /** The share of its photo uploaded. */
  sent: number;
}

type Photo = PreparedPicture & { id: string };

export function useAddByPhoto() {
  const { t } = useTranslation('wardrobe');
  const navigation = useNavigation();
  const adding = useAddGarment();
  const [photo, setPhoto] = useState<Photo>();
  const [sent, setSent] = useState(0);

  useEffect(() => photo && (() => discardCopy(photo.uri)), [photo]);

  const onSuccess = ({ id, name }: Garment) => {
    setPhoto(undefined);
    if (navigation.isFocused()) navigation.navigate('GarmentEdit', { id, justAdded: true });
    else showToast(t('add.added', { name }));
  };
  const send = (chosen: Photo) => {
    setPhoto(chosen);
    setSent(0);
    adding.mutate({ id: chosen.id, bytes: chosen.bytes, onProgress: setSent }, { onSuccess });
  };
  const picking = useMutation({
    mutationFn: async (source: PictureSource) => {
      adding.reset();
      requireOnline();
      const raw = await pickPicture(source);
      if (raw) send({ ...(await preparePicture(raw, 'garment')), id: randomUUID() });
    },
  });

  const worthRetrying = photo && adding.isError && failureOf(adding.error).temporary;
  return {
    start: (source: PictureSource) => picking.mutate(source),
    pending: photo && adding.isPending ? { id: photo.id, uri: photo.uri, sent } : undefined,
    error: picking.error ?? adding.error,
    retry: worthRetrying ? () => send(photo) : undefined,
    dismiss: () => {
      picking.reset();
      adding.reset();
    },
  };
}
