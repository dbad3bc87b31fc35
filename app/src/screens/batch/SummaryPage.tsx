import type { Batch, TryOn } from '@hemline/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  FontScaleLimit,
  Intro,
  Panel,
  Portrait,
  Section,
  Text,
  Tile,
  TileRows,
  Tip,
} from '@/components';
import { usePicture } from '@/queries/pictures';
import { Failure } from '@/services/failure';
import { margin, overPhoto, space } from '@/theme';
import { describeLook } from '../result/useResultPicture';
import { failureText } from '../shared/FailureNotice';
import type { Card } from './useDecisions';

interface Props {
  cards: Card[];
  failed: TryOn[];
  skipped: Batch['skipped'];
  onShow: (page: number) => void;
}

/** The carousel's last page: each decision, and why any piece has no picture. */
export function SummaryPage({ cards, failed, skipped, onShow }: Props) {
  const { t } = useTranslation(['batch', 'result']);
  const kept = cards.filter(({ decision }) => decision === 'kept').length;
  const undecided = cards.some(({ decision }) => !decision);

  return (
    <ScrollView testID="morning-summary" contentContainerStyle={styles.page}>
      {cards.length === 0 ? (
        <Intro title={t('summary.nothingTitle')} body={t('summary.nothingBody')} />
      ) : (
        <>
          <Intro
            title={t('summary.title', { kept, of: cards.length })}
            body={t(undecided ? 'summary.undecided' : 'summary.body')}
          />
          <TileRows>
            {cards.map((card, index) => (
              <Thumbnail key={card.tryOn.id} {...card} onPress={() => onShow(index)} />
            ))}
          </TileRows>
        </>
      )}
      {failed.length + skipped.length > 0 && (
        <Section title={t('summary.leftOut')}>
          <Panel>
            {failed.map(({ id, pieces, failure, creditCharged }) => (
              <Tip
                key={id}
                icon={CircleAlert}
                title={pieces[0]?.name ?? ''}
                body={`${failureText(new Failure(failure ?? 'render_failed'))} ${creditCharged ? t('result:failed.refunded') : ''}`}
                testID="morning-failed"
              />
            ))}
            {skipped.map(({ name, cause }, index) => (
              <Tip
                key={index}
                icon={CircleSlash}
                title={name}
                body={
                  cause === 'no_credits'
                    ? t('summary.unpaid')
                    : t('summary.skipped', { why: failureText(new Failure(cause)) })
                }
                testID="morning-skipped"
              />
            ))}
          </Panel>
        </Section>
      )}
    </ScrollView>
  );
}

function Thumbnail({ tryOn, decision, onPress }: Card & { onPress: () => void }) {
  const { t } = useTranslation('batch');
  const [result] = tryOn.results;
  const uri = usePicture(result?.path).data;
  const decisionLabel = t(`morning.${decision ?? 'undecided'}`);
  return (
    <>
      <Tile
        uri={undefined}
        label={`${describeLook(tryOn)}, ${decisionLabel}`}
        testID="morning-thumbnail"
        onPress={onPress}
      >
        {result && <Portrait uri={uri} framing={result} />}
        {decision === 'discarded' && <View style={styles.faded} />}
      </Tile>
      <FontScaleLimit area="singleLine">
        <Text
          aria-hidden
          preset="tag"
          colour={decision === 'kept' ? 'positive' : 'muted'}
          centred
          style={styles.decision}
        >
          {decisionLabel}
        </Text>
      </FontScaleLimit>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, paddingHorizontal: margin.text, paddingVertical: space.sm },
  decision: { paddingVertical: space.xs },
  faded: { position: 'absolute', inset: 0, backgroundColor: overPhoto.scrim },
});
