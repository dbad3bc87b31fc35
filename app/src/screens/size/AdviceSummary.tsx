import { advisedSize } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { AdaptiveRow, Button, Icon, Stack, Text } from '@/components';
import { type AdvisedPiece, useSizeAdvice } from '@/queries/sizeAdvice';
import { radius, size, space, themedStyles } from '@/theme';
import { useAdviceText } from './useAdviceText';

/** The size to order, why, and what the advice rests on. */
export function AdviceSummary({ piece }: { piece: AdvisedPiece }) {
  const { t } = useTranslation('size');
  const styles = useStyles();
  const navigation = useNavigation();
  const { advice, brandFit, isEstimated } = useSizeAdvice(piece);
  const text = useAdviceText(piece);
  if (!text) return null;

  const lastKept = brandFit?.lastKeptSize && t('advice.lastKept', { size: brandFit.lastKeptSize });
  const toMeasurements = {
    compact: true,
    testID: 'size-add-measurements',
    onPress: () => navigation.navigate('Measurements'),
  };
  return (
    <>
      <AdaptiveRow gap="md" align="flex-start">
        <SizeLabel name={advice.kind === 'recommended' ? advice.size : null} />
        <Stack fill>
          <Text preset="strong">{text.title}</Text>
          {[text.body, lastKept].filter(Boolean).map((line, index) => (
            <Text key={index} preset="small" colour="muted">
              {line}
            </Text>
          ))}
        </Stack>
      </AdaptiveRow>
      {advice.kind === 'noMeasurements' && (
        <Button {...toMeasurements} kind="outline" label={t('advice.addMeasurements')} />
      )}
      {isEstimated && advisedSize(advice) !== null && (
        <AdaptiveRow style={styles.estimate}>
          <Text preset="caption" colour="muted" style={styles.estimateText}>
            {t('advice.estimated')}
          </Text>
          <Button {...toMeasurements} kind="quiet" label={t('advice.checkMeasurements')} />
        </AdaptiveRow>
      )}
    </>
  );
}

const LABEL_CHARACTERS = 4;

/** Like the label stitched into a collar. */
function SizeLabel({ name }: { name: string | null }) {
  const styles = useStyles();
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={[styles.label, name !== null && styles.advised]}
    >
      {name !== null && name.length <= LABEL_CHARACTERS ? (
        <Text preset="heading" colour="positive">
          {name}
        </Text>
      ) : (
        <Icon glyph={Ruler} colour={name === null ? 'muted' : 'positive'} />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  label: {
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.border,
    borderRadius: radius.sm,
    backgroundColor: colours.raised,
  },
  estimate: {
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.raised,
  },
  estimateText: { flex: 1, paddingLeft: space.md },
  advised: { borderColor: colours.positive },
}));
