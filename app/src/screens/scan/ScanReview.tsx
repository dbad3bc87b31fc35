import {
  FREE_SCAN_PIECES,
  type Profile,
  scanAllowance,
  type ScanJob,
  suggestedPieces,
} from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FontScaleLimit,
  GridIntro,
  Intro,
  Notice,
  Screen,
  Text,
  TileGrid,
} from '@/components';
import { space } from '@/theme';
import { useNow } from '../shared/clock';
import { FailureNotice } from '../shared/FailureNotice';
import { toggled } from '../shared/toggled';
import { Duplicates } from './Duplicates';
import { type Choosing, PieceTile } from './PieceTile';

interface Props {
  header: ReactNode;
  job: ScanJob;
  profile: Profile;
  busy: boolean;
  error: unknown;
  onConfirm: (pieceIds: string[]) => void;
}

export function ScanReview({ header, job, profile, busy, error, onConfirm }: Props) {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation();
  const [ownChoice, setOwnChoice] = useState<string[]>();
  const { detected } = job;
  const allowance = scanAllowance(profile, useNow());
  const chosenIds = ownChoice ?? suggestedPieces(job, allowance);
  const choosing: Choosing = {
    chosenIds,
    full: chosenIds.length >= allowance,
    onToggle: id => setOwnChoice(toggled(chosenIds, id)),
  };
  const anyGlimpsed = detected.some(({ needsFrontPhoto }) => needsFrontPhoto);

  const actions = (
    <>
      {choosing.full && detected.length > allowance && (
        <Notice
          icon={Sparkles}
          message={t('review.cap', { count: FREE_SCAN_PIECES })}
          testID="scan-cap"
          action={{
            label: t('common:premium'),
            onPress: () => navigation.navigate('Credits', { show: 'premium', returning: true }),
          }}
        />
      )}
      <FailureNotice error={error} testID="scan-error" />
      <Button
        label={t('review.add', { count: chosenIds.length })}
        testID="scan-confirm"
        busy={busy}
        onPress={() => onConfirm(chosenIds)}
      />
    </>
  );
  return (
    <Screen testID="scan-review" layout="fill" header={header} footer={actions}>
      <TileGrid
        testID="scan-pieces"
        items={detected.filter(({ duplicateOf }) => duplicateOf === null)}
        columns={3}
        ListHeaderComponent={
          <GridIntro>
            <Intro
              title={t('review.found', { count: detected.length })}
              body={t(anyGlimpsed ? 'review.hintWithGlimpses' : 'review.hint')}
            />
          </GridIntro>
        }
        ListFooterComponent={<Duplicates detected={detected} {...choosing} />}
        renderTile={piece => (
          <>
            <PieceTile piece={piece} {...choosing} />
            <FontScaleLimit area="pinned">
              <Text
                aria-hidden
                preset="caption"
                colour="muted"
                numberOfLines={2}
                style={{ padding: space.xs }}
              >
                {piece.name}
              </Text>
            </FontScaleLimit>
          </>
        )}
      />
    </Screen>
  );
}
