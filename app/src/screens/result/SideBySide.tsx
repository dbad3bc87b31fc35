import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type Framing, Portrait, Row } from '@/components';
import { radius, size, space, themedStyles } from '@/theme';

export interface PicturePair {
  before: string;
  after: string;
  /** What the second picture shows. */
  label: string;
  framing: Framing;
}

export function SideBySide({ before, after, label, framing }: PicturePair) {
  const { t } = useTranslation(['result', 'photo']);
  const styles = useStyles();
  return (
    <Row fill gap="xs" align="stretch" testID="result-side-by-side" style={styles.pair}>
      <View style={styles.pane}>
        <Portrait opaque uri={before} label={t('photo:title')} framing={framing} />
        <Badge on="photo" text={t('before')} />
      </View>
      <View style={styles.pane}>
        <Portrait uri={after} label={label} framing={framing} />
        <Badge on="photo" text={t('after')} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  pair: { marginBottom: size.touch + 2 * space.sm },
  pane: {
    flex: 1,
    alignItems: 'flex-start',
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colours.panel,
    overflow: 'hidden',
  },
}));
