import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '@/components';
import type { PictureSource } from '@/services/pictures/pick';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface Props {
  open: boolean;
  onClose: () => void;
  onPhoto: (source: PictureSource) => void;
}

export function AddGarmentSheet({ open, onClose, onPhoto }: Props) {
  const { t } = useTranslation('wardrobe');
  return (
    <Sheet title={t('add.title')} testID="add-sheet" open={open} onClose={onClose}>
      {SOURCES.map(({ source, icon }) => (
        <ListRow
          key={source}
          icon={icon}
          label={t(`add.${source}.title`)}
          description={t(`add.${source}.body`)}
          testID={`add-${source}`}
          onPress={() => {
            onClose();
            onPhoto(source);
          }}
        />
      ))}
    </Sheet>
  );
}
