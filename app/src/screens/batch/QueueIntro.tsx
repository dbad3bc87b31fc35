import { dateOf, dayIn, daysBetween, LIMITS, mondayOf, shiftDay } from '@hemline/domain';
import { format } from 'date-fns/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Circle from 'lucide-react-native/icons/circle';
import { useTranslation } from 'react-i18next';
import { Icon, Intro, Row, Stack, Text } from '@/components';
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
  const state = confirmed ? 'confirmed' : 'draft';
  const colour = confirmed ? 'positive' : 'muted';
  return (
    <Stack gap="xs">
      <Row gap="xs" testID={`batch-${state}`}>
        <Icon glyph={confirmed ? CircleCheck : Circle} size={16} colour={colour} />
        <Text preset="label" colour={colour} style={{ flex: 1 }}>
          {t(`state.${state}`)}
        </Text>
      </Row>
      <Intro
        title={t(state, { when })}
        body={`${t('filled', { pieces: pieces.length, of: allowance })} ${price}`}
      />
    </Stack>
  );
}
