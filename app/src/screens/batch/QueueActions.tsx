import type { Batch } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footnote, Row, showToast } from '@/components';
import { cancelBatch, queueBatch } from '@/queries/batches';
import { useOnline } from '@/services/connection';
import { readReferencePhoto, useReferencePhoto } from '@/stores/referencePhoto';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';
import { usePhotoConsent } from '../shared/usePhotoConsent';
import { scheduleReminder } from './reminder';
import { keepDraft, type Queue } from './useBatchQueue';

/** Confirms a draft, which sends the photo, or cancels a confirmed batch, which deletes it. */
export function QueueActions({ queue: { pieces, confirmed, allowance } }: { queue: Queue }) {
  const { t } = useTranslation(['batch', 'common', 'tryOn', 'photo']);
  const navigation = useNavigation();
  const online = useOnline();
  const photo = useReferencePhoto();
  const consented = usePhotoConsent();
  const [sent, setSent] = useState<number | null>(null);
  const action = useMutation({
    mutationFn: (act: () => Promise<void>) => act(),
    onSettled: () => setSent(null),
  });

  const confirm = async (photoId: string) => {
    if (!(await consented())) return;
    setSent(0);
    const bytes = await readReferencePhoto(photoId);
    const batch = await queueBatch(pieces, { photoId, bytes, onProgress: setSent });
    keepDraft([]);
    // The phone's question about notifications may stay unanswered, and must hold nothing up.
    void scheduleReminder(batch)
      .catch(() => null)
      .then(at => showToast(at ? t('reminded', { time: format(at, 'HH:mm') }) : t('notReminded')));
  };
  const cancel = async (batch: Batch) => {
    await cancelBatch(batch);
    keepDraft(pieces);
    showToast(t('cancelled'));
  };

  return (
    <>
      <ConnectionNotice message={t('tryOn:needsConnection')} />
      {online && <FailureNotice error={action.error} testID="batch-error" />}
      {confirmed && (
        <Row gap="sm">
          <Button
            kind="quiet"
            label={t('cancel')}
            testID="batch-cancel"
            disabled={!online}
            busy={action.isPending}
            onPress={() => action.mutate(() => cancel(confirmed))}
          />
          <Button
            fill
            label={t('common:done')}
            testID="batch-done"
            onPress={() => navigation.goBack()}
          />
        </Row>
      )}
      {!confirmed && photo && (
        <Button
          label={
            sent === null
              ? t('confirm', { count: pieces.length })
              : t('photo:sendingShare', { percent: Math.floor(sent * 100) })
          }
          testID="batch-confirm"
          disabled={!online || pieces.length > allowance}
          busy={action.isPending}
          onPress={() => action.mutate(() => confirm(photo.id))}
        />
      )}
      {!confirmed && !photo && (
        <Button
          label={t('tryOn:addPhoto')}
          testID="batch-add-photo"
          onPress={() => navigation.navigate('ReferencePhoto')}
        />
      )}
      <Footnote icon={Lock} text={t(confirmed ? 'photoHeld' : 'photoSent')} />
    </>
  );
}
