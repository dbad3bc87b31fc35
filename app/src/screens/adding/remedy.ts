import { t } from 'i18next';
import type { NoticeAction } from '@/components';
import { Failure } from '@/services/failure';
import { changeAddition, dropAdditions } from '@/stores/additions';
import type { Addition } from '@/stores/deviceRecord';
import { toastFailure } from '../shared/FailureNotice';

/** Why a photo was not added, and what can be done with it. */
export function remedyFor(addition: Addition) {
  const failure = new Failure(addition.failure ?? 'unknown', { rate: addition.exceededRate });
  const remove: NoticeAction = {
    label: t('wardrobe:adding.remove'),
    onPress: () => void dropAdditions([addition]).catch(toastFailure),
  };
  const retry: NoticeAction = {
    label: t('retry'),
    onPress: () => changeAddition(addition.id, { status: 'waiting' }),
  };
  const isPhotoSound = failure.temporary || ['wardrobe_full', 'signed_out'].includes(failure.kind);
  return { failure, remove, retry: isPhotoSound ? retry : undefined };
}
