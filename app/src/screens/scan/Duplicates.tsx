import type { DetectedPiece } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit, GridIntro, Row, Stack, Text } from '@/components';
import { useGarments } from '@/queries/garments';
import { space } from '@/theme';
import { type Choosing, PieceFace, PieceTile } from './PieceTile';

/** Each piece that looks like another, beside that other. It can be chosen all the same. */
export function Duplicates({ detected, ...choosing }: Choosing & { detected: DetectedPiece[] }) {
  const { t } = useTranslation('scan');
  const garments = useGarments().data;
  const duplicates = detected.filter(({ duplicateOf }) => duplicateOf !== null);
  if (duplicates.length === 0) return null;

  const row = (piece: DetectedPiece) => {
    const isMatch = ({ id }: { id: string }) => id === piece.duplicateOf;
    const [owned, scanned] = [garments?.find(isMatch), detected.find(isMatch)];
    const path = owned?.thumbnailUrl ?? scanned?.imageUrl;
    return (
      <Row key={piece.id}>
        <View style={styles.third}>
          <PieceTile piece={piece} {...choosing} />
        </View>
        {path !== undefined && (
          <>
            <View style={styles.third} testID="scan-match">
              <PieceFace path={path} />
            </View>
            <FontScaleLimit area="singleLine">
              <Stack fill style={styles.words}>
                <Text preset="label" numberOfLines={3}>
                  {(owned ?? scanned)?.name}
                </Text>
                <Text preset="caption" colour="muted">
                  {t(owned ? 'review.inWardrobe' : 'review.inScan')}
                </Text>
              </Stack>
            </FontScaleLimit>
          </>
        )}
      </Row>
    );
  };

  return (
    <>
      <GridIntro>
        <Stack>
          <Text role="heading" preset="strong">
            {t('review.duplicates', { count: duplicates.length })}
          </Text>
          <Text preset="small" colour="muted">
            {t('review.duplicatesHint')}
          </Text>
        </Stack>
      </GridIntro>
      {duplicates.map(row)}
    </>
  );
}

const styles = StyleSheet.create({
  third: { width: '33.33%', padding: space.xs / 2 },
  words: { paddingLeft: space.sm },
});
