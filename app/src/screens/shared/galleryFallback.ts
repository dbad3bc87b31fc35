import { t } from 'i18next';
import type { NoticeAction } from '@/components';
import { isCameraFailure } from '@/services/failure';

/** An action that offers the gallery, if `error` means that the camera cannot be used. */
export function getGalleryFallback(error: unknown, onPress: () => void): NoticeAction | undefined {
  return isCameraFailure(error) ? { label: t('gallery'), onPress } : undefined;
}
