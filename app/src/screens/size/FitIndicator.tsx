import type { Fit } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Text } from '@/components';
import { radius, themedStyles } from '@/theme';

const SCALE: Fit[] = ['fitted', 'regular', 'loose'];

/** The fit in a word, and its place on the scale from fitted to loose. */
export function FitIndicator({ fit }: { fit: Fit }) {
  const { t } = useTranslation('size');
  const styles = useStyles();
  return (
    <Row wrap gap="xs" justify="space-between" testID="fit-indicator">
      <Text preset="strong">{t(`fit.${fit}`)}</Text>
      <Row aria-hidden gap="xs">
        {SCALE.map(step => (
          <View key={step} style={[styles.step, step === fit && styles.current]} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  step: {
    width: 28,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colours.border,
    opacity: 0.35,
  },
  current: { backgroundColor: colours.ink, opacity: 1 },
}));
