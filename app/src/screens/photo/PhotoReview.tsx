import type { PhotoVerdict } from '@hemline/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Panel, Row, Screen, Steps, Sweep } from '@/components';
import { useServerPhotoCheck } from '@/queries/photoCheck';
import type { PreparedPicture } from '@/services/pictures/prepare';
import { saveReferencePhoto } from '@/stores/referencePhoto';
import { FailureNotice } from '../shared/FailureNotice';
import { PhotoAbove } from '../shared/PhotoAbove';
import { usePhotoConsent } from '../shared/usePhotoConsent';
import { Verdict } from './Verdict';

interface Props {
  header: ReactNode;
  candidate: PreparedPicture;
  check: (photo: PreparedPicture) => Promise<PhotoVerdict>;
  onRetake: () => void;
  onSaved: () => void;
}

export function PhotoReview({ header, candidate, check, onRetake, onSaved }: Props) {
  const { t } = useTranslation('photo');
  const { verdict, checking, onServer } = useChecks(candidate, check);
  const save = useMutation({ mutationFn: saveReferencePhoto });
  const uncheckable = !verdict && !checking;

  const actions = (
    <>
      <FailureNotice error={onServer.error ?? save.error} testID="photo-error" />
      {uncheckable && (
        <Button
          label={t('review.onServer')}
          testID="photo-server-check"
          onPress={onServer.mutate}
        />
      )}
      <Row gap="sm">
        <Button
          fill
          kind={verdict?.passed === false ? 'filled' : 'outline'}
          label={t('review.retake')}
          testID="photo-retake"
          onPress={onRetake}
        />
        {verdict?.passed && (
          <Button
            fill
            label={t('review.use')}
            testID="photo-save"
            busy={save.isPending}
            onPress={() => save.mutate(candidate, { onSuccess: onSaved })}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen testID="photo-review" layout="fill" header={header} footer={actions}>
      <PhotoAbove uri={candidate.uri} overlay={checking && <Sweep />}>
        {checking && (
          <Panel>
            <Steps steps={[t('review.checking')]} current={0} testID="photo-checking" />
          </Panel>
        )}
        {verdict && <Verdict verdict={verdict} />}
        {uncheckable && (
          <Notice
            tone="problem"
            title={t('review.brokenTitle')}
            message={t('review.brokenBody')}
            testID="photo-uncheckable"
          />
        )}
      </PhotoAbove>
    </Screen>
  );
}

/** The phone checks at once. The server is asked only if that fails and the owner chooses to. */
function useChecks(photo: PreparedPicture, check: Props['check']) {
  const { uri, bytes } = photo;
  const consented = usePhotoConsent();
  const serverCheck = useServerPhotoCheck();
  const onPhone = useQuery({
    queryKey: ['photoCheck', uri],
    queryFn: () => check(photo),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
  });
  const onServer = useMutation({
    mutationFn: async () => ((await consented()) ? serverCheck.mutateAsync({ bytes }) : undefined),
  });
  return {
    verdict: onPhone.data ?? onServer.data,
    checking: onPhone.isPending || onServer.isPending,
    onServer,
  };
}
