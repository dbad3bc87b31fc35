import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Picture, Row } from '@/components';
import { radius, size, space, themedStyles } from '@/theme';

export interface PicturePair {
  before: string;
  after: string;
  /** What the second picture shows. */
  label: string;
  /** Width over height, the same for both. */
  aspect: number;
}

export function SideBySide({ before, after, label, aspect }: PicturePair) {
  const { t } = useTranslation(['result', 'photo']);
  const styles = useStyles();
  // An upright photo can lose its sides. In a wide one, the person may be standing there.
  const contentFit = aspect < 1 ? 'cover' : 'contain';
  return (
    <Row fill gap="xs" align="stretch" testID="result-side-by-side" style={styles.pair}>
      <View style={styles.pane}>
        <Picture uri={before} label={t('photo:title')} contentFit={contentFit} />
        <Badge on="photo" text={t('before')} />
      </View>
      <View style={styles.pane}>
        <Picture uri={after} label={label} contentFit={contentFit} />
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
