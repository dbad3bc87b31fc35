import { useTranslation } from 'react-i18next';
import { Button, GridIntro, Header, Intro, ProgressBar, Screen, TileGrid } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGarments } from '@/queries/garments';
import { dropAdditions, useAdditions } from '@/stores/additions';
import { ConnectionNotice, toastFailure } from '../shared/FailureNotice';
import { AddedCard, PendingCard } from './AdditionCards';
import { remedyFor } from './remedy';
import { summaryOf } from './summary';
import { useKindCorrection } from './useKindCorrection';

/** One grid in which to follow, and then look over, everything that has just been added. */
export function AddingScreen({ navigation }: ScreenProps<'Adding'>) {
  const { t } = useTranslation(['wardrobe', 'common']);
  const additions = useAdditions();
  const garments = new Map(useGarments().data?.map(garment => [garment.id, garment]));
  const correction = useKindCorrection();
  const cards = additions
    .map(addition => ({ id: addition.id, addition, garment: garments.get(addition.id) }))
    .filter(({ addition, garment }) => garment !== undefined || addition.status !== 'added');
  const { text, waiting } = summaryOf(cards.map(({ addition }) => addition));

  const finish = () => {
    navigation.goBack();
    if (waiting > 0) return;
    const settled = additions.filter(one => one.status === 'added' || !remedyFor(one).retry);
    dropAdditions(settled).catch(toastFailure);
  };

  return (
    <Screen
      testID="adding-screen"
      layout="fill"
      header={<Header title={t('adding.title')} onBack={() => navigation.goBack()} />}
      footer={
        <>
          {waiting > 0 && <ConnectionNotice message={t('add.offline')} />}
          <Button
            label={t(waiting > 0 ? 'adding.leave' : 'common:done')}
            testID="adding-done"
            onPress={finish}
          />
        </>
      }
    >
      <TileGrid
        testID="adding-grid"
        items={cards}
        columns={2}
        ListHeaderComponent={
          <GridIntro testID="adding-summary">
            <Intro title={text} body={t('adding.hint')} />
            {waiting > 0 && <ProgressBar label={text} share={1 - waiting / cards.length} />}
          </GridIntro>
        }
        renderTile={({ addition, garment }) =>
          garment ? (
            <AddedCard garment={garment} onKind={() => correction.start(garment, addition)} />
          ) : (
            <PendingCard addition={addition} />
          )
        }
      />
      {correction.sheet}
    </Screen>
  );
}
