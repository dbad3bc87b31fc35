import { useTranslation } from 'react-i18next';
import { Button, showToast } from '@/components';
import { hasStore, useRestore } from '@/queries/billing';
import { useIsGuest } from '@/queries/session';
import { toastFailure } from '../shared/FailureNotice';

export function RestoreButton() {
  const { t } = useTranslation('credits', { keyPrefix: 'restore' });
  const restore = useRestore();
  if (useIsGuest() || !hasStore()) return null;
  return (
    <Button
      kind="quiet"
      compact
      label={t('action')}
      testID="credits-restore"
      busy={restore.isPending}
      onPress={() =>
        restore.mutate(undefined, {
          onSuccess: found => showToast(t(found ? 'found' : 'none')),
          onError: toastFailure,
        })
      }
    />
  );
}
