import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import type { PictureSource } from '@/services/pictures/pick';

interface Props {
  /** Whether several photos can be chosen from the gallery. */
  many?: boolean;
  onChoose: (source: PictureSource) => void;
}

/** The two rows of a sheet from which a garment's photo is taken or chosen. */
export function PhotoSources({ many, onChoose }: Props) {
  const { t } = useTranslation('wardrobe');
  const gallery = many ? 'galleryMany' : 'gallery';
  return (
    <>
      <ListRow
        icon={Camera}
        label={t('add.camera.title')}
        description={t('add.camera.body')}
        testID="add-camera"
        onPress={() => onChoose('camera')}
      />
      <ListRow
        icon={Images}
        label={t(`add.${gallery}.title`)}
        description={t(`add.${gallery}.body`)}
        testID="add-gallery"
        onPress={() => onChoose('gallery')}
      />
    </>
  );
}
