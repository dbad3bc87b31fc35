import type { Batch, PushMessage } from '@hemline/domain';
import { addHours } from 'date-fns/addHours';
import { t } from 'i18next';
import { adapters } from '@/services/settings';

/** The batch is ready by 06:00, when its owner may well be asleep. */
const HOURS_AFTER_DEADLINE = 2;

export const pushMessage = (body: string): PushMessage => ({
  title: t('batch:push.title'),
  body,
  channel: t('batch:title'),
});

/** Returns when the reminder will show, or null where the phone will show none. */
export async function scheduleReminder({ id, deadlineAt }: Batch): Promise<Date | null> {
  const { push } = adapters;
  if (!(await push?.requestPermission())) return null;
  const morning = addHours(deadlineAt, HOURS_AFTER_DEADLINE);
  await push?.scheduleLocal(id, pushMessage(t('batch:push.reminder')), morning.getTime());
  return morning;
}
