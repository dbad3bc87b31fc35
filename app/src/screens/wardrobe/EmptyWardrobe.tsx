import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { Button, StateView, Stitches } from '@/components';
import type { PictureSource } from '@/services/pictures/pick';
import { useColours } from '@/theme';

const SHIRT = `M-22,52 Q0,72,22,52 L56,66 Q62,69,66,76 L84,110 L58,123 L46,104 V188 Q0,195,-46,188
  V104 L-58,123 L-84,110 L-66,76 Q-62,69,-56,66 Z`;
const HANGER = 'M-10,19 Q-10,8,0,8 Q10,8,10,18 Q10,24,4,28 Q0,31,0,41 M-22,52 L0,41 L22,52';

export function EmptyWardrobe({ onPhoto }: { onPhoto: (source: PictureSource) => void }) {
  const { t } = useTranslation('wardrobe');
  return (
    <StateView
      drawing={<HangingShirt />}
      title={t('empty.title')}
      body={t('empty.body')}
      testID="wardrobe-empty"
    >
      <Button
        icon={Camera}
        label={t('add.camera.title')}
        testID="wardrobe-empty-camera"
        onPress={() => onPhoto('camera')}
      />
      <Button
        kind="quiet"
        icon={Images}
        label={t('add.gallery.title')}
        testID="wardrobe-empty-gallery"
        onPress={() => onPhoto('gallery')}
      />
    </StateView>
  );
}

function HangingShirt() {
  const { ink, track } = useColours();
  const line = {
    stroke: ink,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg aria-hidden width={200} height={200} viewBox="-100 0 200 200">
      <Path d={HANGER} fill="none" {...line} />
      <Path d={SHIRT} fill={track} {...line} />
      <Stitches d="M-38,178 Q0,184,38,178" />
    </Svg>
  );
}
