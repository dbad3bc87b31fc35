import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '@/components';
import type { PictureSource } from '@/services/pictures/pick';
import { ConnectionNotice } from '../shared/FailureNotice';
import { PhotoSources } from '../shared/PhotoSources';

/** The ways to add garments that have a screen of their own. */
export const OTHER_WAYS = [
  { way: 'scan', icon: Video, route: 'Scan' },
  { way: 'shop', icon: Link, route: 'ShopImport' },
] as const;

interface Props {
  open: boolean;
  onClose: () => void;
  onPhoto: (source: PictureSource) => void;
}

export function AddGarmentSheet({ open, onClose, onPhoto }: Props) {
  const { t } = useTranslation('wardrobe');
  const navigation = useNavigation();
  return (
    <Sheet title={t('add.title')} testID="add-sheet" open={open} onClose={onClose}>
      <ConnectionNotice message={t('add.offline')} />
      <PhotoSources
        many
        onChoose={source => {
          onClose();
          onPhoto(source);
        }}
      />
      {OTHER_WAYS.map(({ way, icon, route }) => (
        <ListRow
          key={way}
          icon={icon}
          label={t(`add.${way}.title`)}
          description={t(`add.${way}.body`)}
          testID={`add-${way}`}
          onPress={() => {
            onClose();
            navigation.navigate(route);
          }}
        />
      ))}
    </Sheet>
  );
}
