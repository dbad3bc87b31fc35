import { type CameraType, CameraView } from 'expo-camera';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AspectFit, Figure, Header, IconButton, Screen, Text } from '@/components';
import { Failure } from '@/services/failure';
import type { RawPicture } from '@/services/pictures/prepare';
import { AlwaysDark, overPhoto, radius, space } from '@/theme';
import { CameraControls, TIMER_SECONDS } from './CameraControls';
import { useCountdown } from './useCountdown';

interface Props {
  onPhoto: (photo: RawPicture) => void;
  onFailure: (failure: Failure) => void;
  /** Called however the camera ends. */
  onClose: () => void;
}

/** A camera for someone on their own: an outline to stand in, and time to get there. */
export function GuidedCamera({ onPhoto, onFailure, onClose }: Props) {
  const { t } = useTranslation(['photo', 'common']);
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [facing, setFacing] = useState<CameraType>('front');
  const [timed, setTimed] = useState(true);

  const fail = (cause: unknown) => onFailure(new Failure('camera_unavailable', { cause }));
  const shoot = () => {
    setReady(false);
    void camera.current?.takePictureAsync({ quality: 0.95 }).then(onPhoto, fail).finally(onClose);
  };
  const countdown = useCountdown(shoot);
  const onShutter = () => {
    if (countdown.left !== null) countdown.stop();
    else if (timed) countdown.start(TIMER_SECONDS);
    else shoot();
  };

  const close = (
    <IconButton icon={X} label={t('common:close')} testID="camera-close" onPress={onClose} />
  );
  const controls = (
    <CameraControls
      ready={ready}
      counting={countdown.left !== null}
      timed={timed}
      onShutter={onShutter}
      onToggleTimer={() => setTimed(!timed)}
      onFlip={() => setFacing(facing === 'front' ? 'back' : 'front')}
    />
  );

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('camera.title')}
      onRequestClose={onClose}
    >
      <AlwaysDark>
        <Screen
          testID="camera-screen"
          layout="fill"
          header={<Header leading={close} />}
          footer={controls}
        >
          <AspectFit aspect={3 / 4} testID="camera-finder">
            {() => (
              <View style={styles.finder}>
                <CameraView
                  ref={camera}
                  facing={facing}
                  ratio="4:3"
                  style={StyleSheet.absoluteFill}
                  onCameraReady={() => setReady(true)}
                  onMountError={cause => {
                    fail(cause);
                    onClose();
                  }}
                />
                <Outline />
                {countdown.left !== null && (
                  <Text
                    preset="display"
                    allowFontScaling={false}
                    testID="camera-count"
                    style={styles.count}
                  >
                    {countdown.left}
                  </Text>
                )}
              </View>
            )}
          </AspectFit>
        </Screen>
      </AlwaysDark>
    </Modal>
  );
}

function Outline() {
  return (
    <View aria-hidden testID="camera-outline" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-180 -40 360 480">
        <Figure fill="none" stroke={overPhoto.scrim} strokeWidth={4} />
        <Figure fill="none" stroke={overPhoto.ink} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { flex: 1, borderRadius: radius.lg, overflow: 'hidden' },
  // Large enough to read from across a room, and clear of the outline.
  count: {
    width: 124,
    margin: space.sm,
    fontSize: 88,
    lineHeight: 108,
    textAlign: 'center',
    color: overPhoto.ink,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: overPhoto.veil,
  },
});
