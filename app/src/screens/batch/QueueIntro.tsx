import { dateOf, dayIn, daysBetween, LIMITS, mondayOf, shiftDay } from '@hemline/domain';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { Intro } from '@/components';
import { useNow } from '../shared/clock';
import type { Queue } from './useBatchQueue';

const NEAR = ['tonight', 'tomorrow'] as const;

/** Where the queue stands, in a headline and a sentence. `cost` is that of one piece. */
export function QueueIntro({ queue, cost }: { queue: Queue; cost: number }) {
  const { t } = useTranslation('batch');
  const { night, confirmed, allowance, pieces, profile } = queue;
  const near = NEAR[daysBetween(dayIn(profile.timeZone, useNow()), night)];
  const when = t(`night.${near ?? 'later'}`, { day: format(dateOf(night), 'EEEE') });

  if (allowance === 0) {
    const date = format(dateOf(shiftDay(mondayOf(night), 7)), 'EEEE d MMMM');
    return (
      <Intro
        title={t('locked.title')}
        body={t('locked.body', { date, pieces: LIMITS.premiumBatchPieces })}
      />
    );
  }
  const plan = cost > 0 ? 'free' : 'premium';
  if (pieces.length === 0) {
    return (
      <Intro title={t('empty.title')} body={t(`empty.${plan}`, { pieces: allowance, when })} />
    );
  }
  const price = cost > 0 ? t('cost', { count: cost * pieces.length }) : t('included');
  return (
    <Intro
      title={t(confirmed ? 'confirmed' : 'draft', { when })}
      body={`${t('filled', { pieces: pieces.length, of: allowance })} ${price}`}
    />
  );
}
