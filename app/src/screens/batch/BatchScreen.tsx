import { type Garment, timetableOf, TRY_ON_COST } from '@hemline/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, Notice, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { Failure } from '@/services/failure';
import { CreditBalance } from '../shared/CreditBalance';
import { FailureNotice, toastFailure } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { toggled } from '../shared/toggled';
import { useTryOnTerms } from '../shared/useTryOnTerms';
import { PiecePicker } from '../tryOn/PiecePicker';
import { BatchNotice } from './BatchNotice';
import { NightDrawing } from './NightDrawing';
import { QueueActions } from './QueueActions';
import { QueueGrid } from './QueueGrid';
import { QueueIntro } from './QueueIntro';
import { Timetable } from './Timetable';
import { isDrawable, useBatchQueue } from './useBatchQueue';

/** The evening queue. */
export function BatchScreen({ navigation }: ScreenProps<'Batch'>) {
  const { t } = useTranslation('batch');
  const { queue, awaited, change } = useBatchQueue();
  const cost = useTryOnTerms()?.cost ?? TRY_ON_COST;
  const [picked, setPicked] = useState<Garment[]>();
  if (!queue) return <QueryStateScreen title={t('title')} query={awaited} />;

  const { pieces, allowance, confirmed, night, profile, wardrobe } = queue;
  const locked = allowance === 0;
  const affordable = cost > 0 ? Math.floor(profile.credits / cost) : Infinity;
  const unpaid = Math.min(pieces.length, allowance) - affordable;
  const getPremium = () => navigation.navigate('Credits', { show: 'premium', returning: true });
  const choose = () => setPicked(pieces);

  const pick = (piece: Garment) => {
    const next = toggled(picked ?? pieces, piece);
    if (next.includes(piece) && next.length > allowance) toastFailure(new Failure('batch_full'));
    else setPicked(next);
  };
  const finishPicking = () => {
    if (picked) change.mutate(picked);
    setPicked(undefined);
  };

  const actions = (
    <>
      <FailureNotice error={change.error} testID="batch-change-error" />
      {!locked && pieces.length > allowance && (
        <FailureNotice error={new Failure('batch_full')} testID="batch-full" />
      )}
      {unpaid > 0 && (
        <Notice
          tone="problem"
          message={t('short.message', { count: unpaid })}
          testID="batch-short"
          action={{
            label: t('short.action'),
            onPress: () => navigation.navigate('Credits', { returning: true }),
          }}
        />
      )}
      {locked && (
        <Button
          icon={Lock}
          label={t('locked.action')}
          testID="batch-premium"
          onPress={getPremium}
        />
      )}
      {!locked && pieces.length === 0 && (
        <Button label={t('choose')} testID="batch-choose" onPress={choose} />
      )}
      {pieces.length > 0 && (!locked || confirmed) && <QueueActions queue={queue} />}
    </>
  );

  return (
    <Screen
      testID="batch-screen"
      header={
        <Header
          title={t('header')}
          onBack={() => navigation.goBack()}
          trailing={<CreditBalance />}
        />
      }
      footer={actions}
    >
      <BatchNotice />
      <QueueIntro queue={queue} cost={cost} />
      {pieces.length === 0 ? (
        <NightDrawing />
      ) : (
        <QueueGrid
          pieces={pieces}
          covered={Math.min(allowance, affordable)}
          onOpen={({ id }) => navigation.push('Garment', { id })}
          onRemove={piece => change.mutate(toggled(pieces, piece))}
          onAdd={pieces.length < allowance ? choose : undefined}
        />
      )}
      {!locked && <Timetable times={confirmed ?? timetableOf(night, profile.timeZone)} />}
      <PiecePicker
        open={picked !== undefined}
        wardrobe={wardrobe.filter(isDrawable)}
        pieces={picked ?? pieces}
        onToggle={pick}
        onClose={finishPicking}
      />
    </Screen>
  );
}
