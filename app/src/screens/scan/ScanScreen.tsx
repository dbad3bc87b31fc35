import type { ScanJob } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask, Header, IconButton } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useProfile } from '@/queries/profile';
import { confirmScan, discardScan, useOpenScan } from '@/queries/scans';
import { Failure } from '@/services/failure';
import { noteAdded } from '@/stores/additions';
import { toastFailure } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { ScanGuide } from './ScanGuide';
import { ScanProgress } from './ScanProgress';
import { ScanReview } from './ScanReview';
import { useVideoUpload } from './useVideoUpload';

const UPLOADING = { status: 'uploading' as const, expected: null, detected: [] };

/** Why the last scan failed. Once that has been shown here, its record is no longer needed. */
function useScanFailure(job: ScanJob | null | undefined) {
  const [failed, setFailed] = useState<ScanJob>();
  if (job?.status === 'failed' && job.id !== failed?.id) setFailed(job);
  useEffect(() => {
    // If this fails, the same message is shown again next time.
    if (failed) discardScan(failed.id).catch(() => undefined);
  }, [failed]);
  return {
    error: failed && new Failure(failed.failure ?? 'scan_failed'),
    clear: () => setFailed(undefined),
  };
}

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation('scan');
  const profile = useProfile();
  const openScan = useOpenScan().data;
  const upload = useVideoUpload();
  const failure = useScanFailure(openScan);
  const confirmation = useMutation({
    mutationFn: async ({
      job: { id, detected },
      pieceIds,
    }: {
      job: ScanJob;
      pieceIds: string[];
    }) => {
      await (pieceIds.length > 0 ? confirmScan(id, pieceIds) : discardScan(id));
      noteAdded(detected.filter(piece => pieceIds.includes(piece.id)));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  useLeaveGuard(upload.sent !== null || upload.retry !== undefined, {
    title: t('stop.title'),
    body: t('stop.body'),
    cancelLabel: t('stop.stay'),
  });

  // A scan being confirmed stays on show until the screen has closed.
  const job = (confirmation.isError ? undefined : confirmation.variables?.job) ?? openScan;
  const discard = async ({ id }: ScanJob) => {
    const question = { title: t('discard.title'), body: t('discard.body'), destructive: true };
    const labels = { confirmLabel: t('discard.confirm'), cancelLabel: t('discard.keep') };
    if (await ask({ ...question, ...labels })) await discardScan(id);
  };
  const onDiscard = () => void (job && discard(job).catch(toastFailure));
  const header = (
    <Header
      title={t('title')}
      onBack={() => navigation.goBack()}
      trailing={
        job?.status === 'review' && (
          <IconButton
            icon={Trash}
            label={t('discard.action')}
            testID="scan-discard"
            onPress={onDiscard}
          />
        )
      }
    />
  );

  if (job?.status === 'analysing') {
    return <ScanProgress header={header} job={job} sent={1} onCancel={onDiscard} />;
  }
  if (upload.sent !== null) {
    return (
      <ScanProgress header={header} job={UPLOADING} sent={upload.sent} onCancel={upload.cancel} />
    );
  }
  if (job?.status !== 'review') {
    return (
      <ScanGuide
        header={header}
        error={upload.error ?? failure.error}
        onRetry={upload.retry}
        onStart={source => {
          failure.clear();
          upload.start(source);
        }}
      />
    );
  }
  if (!profile.data) return <QueryStateScreen title={t('title')} query={profile} />;
  return (
    <ScanReview
      key={job.id}
      header={header}
      job={job}
      profile={profile.data}
      busy={confirmation.isPending}
      error={confirmation.error}
      onConfirm={pieceIds => confirmation.mutate({ job, pieceIds })}
    />
  );
}
