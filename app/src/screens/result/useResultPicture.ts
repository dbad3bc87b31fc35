import type { TryOn, TryOnResult } from '@hemline/domain';
import { t } from 'i18next';
import { usePicture } from '@/queries/pictures';

/** The standard picture at once, and the HD one when that has arrived. */
export function useResultPicture(result: TryOnResult | undefined) {
  const standard = usePicture(result?.path);
  const hd = usePicture(result?.hdPath);
  return hd.data ? hd : standard;
}

export function describeLook({ pieces }: TryOn): string {
  return t('result:picture', { names: pieces.map(({ name }) => name).join(', ') });
}
