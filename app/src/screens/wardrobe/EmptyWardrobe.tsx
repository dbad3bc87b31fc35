import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { AdaptiveRow, Button, HungPiece, StateView, Stitches, useDrawingSide } from '@/components';
import { OTHER_WAYS } from './AddGarmentSheet';

export function EmptyWardrobe({ onPhoto }: { onPhoto: () => void }) {
  const { t } = useTranslation('wardrobe');
  const navigation = useNavigation();
  const side = useDrawingSide(200);
  const shirt = (
    <Svg aria-hidden width={side} height={side} viewBox="-100 0 200 200">
      <HungPiece piece="shirt" fill="track" />
      <Stitches d="M-38,178 Q0,184,38,178" />
    </Svg>
  );
  return (
    <StateView
      drawing={shirt}
      title={t('empty.title')}
      body={t('empty.body')}
      testID="wardrobe-empty"
    >
      <Button
        icon={Camera}
        label={t('add.photo')}
        testID="wardrobe-empty-photo"
        onPress={onPhoto}
      />
      <AdaptiveRow gap="sm" align="stretch">
        {OTHER_WAYS.map(({ way, icon, route }) => (
          <Button
            key={way}
            kind="outline"
            fill
            icon={icon}
            label={t(`add.${way}.short`)}
            testID={`wardrobe-empty-${way}`}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </AdaptiveRow>
    </StateView>
  );
}
