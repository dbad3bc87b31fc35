import { FREE_SCAN_PIECES, LIMITS } from '@hemline/domain';
import Gauge from 'lucide-react-native/icons/gauge';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Mark, Row, Stack, Text, useIsLargeText } from '@/components';
import { radius, space, themedStyles } from '@/theme';

const BENEFITS = [
  { key: 'included', icon: InfinityIcon },
  { key: 'hd', icon: ZoomIn },
  { key: 'priority', icon: Gauge },
  { key: 'batch', icon: AlarmClock },
  { key: 'scan', icon: ScanLine },
  { key: 'noAds', icon: MegaphoneOff },
] as const;

/** A woven label, as inside a collar, above what Premium adds. */
export function PremiumPitch({ title, body }: { title: string; body: string }) {
  const { t } = useTranslation('credits', { keyPrefix: 'benefit' });
  const styles = useStyles();
  const benefitWidth = useIsLargeText() ? '100%' : '50%';
  return (
    <>
      <View style={styles.label}>
        <Stack align="center" gap="xs" style={styles.stitching}>
          <Mark size={44} />
          <Text role="heading" preset="title" centred>
            {title}
          </Text>
          <Text preset="small" colour="muted" centred testID="premium-status">
            {body}
          </Text>
        </Stack>
      </View>
      <Row wrap align="flex-start" style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <Row
            key={key}
            accessible
            gap="sm"
            align="flex-start"
            style={[styles.benefit, { width: benefitWidth }]}
          >
            <Icon glyph={icon} size={20} />
            <Stack fill>
              <Text preset="label">{t(`${key}.title`)}</Text>
              <Text preset="caption" colour="muted">
                {t(`${key}.body`, { pieces: LIMITS.premiumBatchPieces, free: FREE_SCAN_PIECES })}
              </Text>
            </Stack>
          </Row>
        ))}
      </Row>
    </>
  );
}

const useStyles = themedStyles(colours => ({
  label: { padding: space.sm, borderRadius: radius.lg, backgroundColor: colours.track },
  stitching: {
    padding: space.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.thread,
    borderRadius: radius.md,
  },
  benefits: { rowGap: space.lg },
  benefit: { paddingHorizontal: space.xs },
}));
