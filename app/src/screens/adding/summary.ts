import { t } from 'i18next';
import type { Addition } from '@/stores/deviceRecord';

/** How a lot of additions stands, in a line. */
export function summaryOf(additions: Addition[]) {
  const count = (wanted: Addition['status']) =>
    additions.filter(({ status }) => status === wanted).length;
  const [added, waiting, failed] = [count('added'), count('waiting'), count('failed')];
  const progress =
    waiting > 0
      ? t('wardrobe:adding.progress', { added, count: additions.length })
      : t('wardrobe:adding.added', { count: added });
  const text = failed > 0 ? t('wardrobe:adding.withFailed', { progress, failed }) : progress;
  return { text, waiting, failed };
}
