import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Stack, Tappable, Text } from '@/components';
import { radius, size, space, themedStyles } from '@/theme';

export const TIMER_SECONDS = 10;

interface Props {
  ready: boolean;
  counting: boolean;
  timed: boolean;
  onShutter: () => void;
  onToggleTimer: () => void;
  onFlip: () => void;
}

export function CameraControls({
  ready,
  counting,
  timed,
  onShutter,
  onToggleTimer,
  onFlip,
}: Props) {
  const { t } = useTranslation('photo');
  const styles = useStyles();
  return (
    <Stack gap="xl" style={styles.controls}>
      <Text centred>{t('camera.hint')}</Text>
      <Row justify="space-around">
        <Tappable
          role="switch"
          aria-checked={timed}
          label={t('camera.timer', { count: TIMER_SECONDS })}
          testID="camera-timer"
          disabled={counting}
          style={styles.side}
          onPress={onToggleTimer}
        >
          <Icon glyph={timed ? Timer : TimerOff} size={20} />
          <Text preset="tag" allowFontScaling={false}>
            {timed ? t('camera.timerOn', { count: TIMER_SECONDS }) : t('camera.timerOff')}
          </Text>
        </Tappable>
        <Tappable
          label={t(counting ? 'camera.stop' : 'camera.shoot')}
          testID="camera-shutter"
          disabled={!ready}
          style={styles.ring}
          onPress={onShutter}
        >
          <View style={counting ? styles.stop : styles.shutter} />
        </Tappable>
        <Tappable
          label={t('camera.flip')}
          testID="camera-flip"
          disabled={counting}
          style={styles.side}
          onPress={onFlip}
        >
          <Icon glyph={SwitchCamera} />
        </Tappable>
      </Row>
    </Stack>
  );
}

const disc = (width: number) =>
  ({
    width,
    height: width,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  }) as const;

const useStyles = themedStyles(colours => ({
  controls: { paddingBottom: space.lg },
  side: { ...disc(size.button), backgroundColor: colours.track },
  ring: { ...disc(80), borderWidth: 4, borderColor: colours.ink },
  shutter: { ...disc(64), backgroundColor: colours.ink },
  stop: { width: 30, height: 30, borderRadius: radius.sm, backgroundColor: colours.ink },
}));
