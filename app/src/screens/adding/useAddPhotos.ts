import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { pickPictures, type PictureSource } from '@/services/pictures/pick';
import { queuePhotos } from '@/stores/additions';

/** Android's picker allows no more in one go. */
const MOST_PHOTOS = 100;

export function useAddPhotos() {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: async (source: PictureSource) => {
      const photos = await pickPictures(source, MOST_PHOTOS);
      const queueing = queuePhotos(photos);
      if (photos.length > 1) navigation.navigate('Adding');
      await queueing;
    },
  });
}
