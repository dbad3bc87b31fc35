import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Scan from 'lucide-react-native/icons/scan';
import Shirt from 'lucide-react-native/icons/shirt';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, Footnote, Intro, Screen, Stack, Tip } from '@/components';
import { isCameraFailure } from '@/services/failure';
import { pickPicture, requireCamera } from '@/services/pictures/pick';
import { type PreparedPicture, preparePicture, type RawPicture } from '@/services/pictures/prepare';
import { FailureNotice } from '../shared/FailureNotice';
import { GuidedCamera } from './GuidedCamera';
import { GuideDrawing } from './GuideDrawing';

const TIPS = [
  { key: 'framing', icon: Scan },
  { key: 'pose', icon: PersonStanding },
  { key: 'light', icon: Sun },
  { key: 'clothes', icon: Shirt },
] as const;

interface Props {
  header: ReactNode;
  onPhoto: (photo: PreparedPicture) => void;
}

export function PhotoGuide({ header, onPhoto }: Props) {
  const { t } = useTranslation('photo');
  const [cameraOpen, setCameraOpen] = useState(false);
  const [error, setError] = useState<unknown>();
  const accept = useMutation({
    mutationFn: async (take: () => Promise<RawPicture | null> | RawPicture) => {
      setError(undefined);
      const raw = await take();
      if (raw) onPhoto(await preparePicture(raw, 'person'));
    },
    onError: failure => setError(failure),
  });
  const noCamera = isCameraFailure(error);

  const actions = (
    <>
      <FailureNotice error={error} testID="photo-error" />
      <Stack gap="xs" style={noCamera && { flexDirection: 'column-reverse' }}>
        <Button
          kind={noCamera ? 'quiet' : 'filled'}
          icon={Camera}
          label={t('take')}
          testID="photo-camera"
          disabled={accept.isPending}
          onPress={() => void requireCamera().then(() => setCameraOpen(true), setError)}
        />
        <Button
          kind={noCamera ? 'filled' : 'quiet'}
          icon={Images}
          label={t('choose')}
          testID="photo-gallery"
          busy={accept.isPending}
          onPress={() => accept.mutate(() => pickPicture('gallery'))}
        />
      </Stack>
    </>
  );

  return (
    <Screen testID="photo-guide" header={header} footer={actions}>
      <Intro title={t('guide.title')} body={t('guide.body')} />
      <AdaptiveRow gap="lg" align="stretch" style={{ flexGrow: 1 }}>
        <Stack style={{ flex: 2 }}>
          <GuideDrawing />
        </Stack>
        <Stack gap="md" justify="space-evenly" style={{ flex: 3 }}>
          {TIPS.map(({ key, icon }) => (
            <Tip
              key={key}
              icon={icon}
              title={t(`guide.${key}.title`)}
              body={t(`guide.${key}.body`)}
            />
          ))}
        </Stack>
      </AdaptiveRow>
      <Footnote icon={Lock} text={t('privacy')} />
      {cameraOpen && (
        <GuidedCamera
          onPhoto={raw => accept.mutate(() => raw)}
          onFailure={setError}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </Screen>
  );
}
