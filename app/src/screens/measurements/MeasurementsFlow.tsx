import type { MeasurementsEntry } from '@hemline/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components';
import { useMeasurements, useSaveMeasurements } from '@/queries/measurements';
import { useReferencePhoto } from '@/stores/referencePhoto';
import { FailureNotice } from '../shared/FailureNotice';
import { PhotoProgress } from '../shared/PhotoProgress';
import { QueryState } from '../shared/QueryState';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { entryOf } from './draft';
import { HeightQuestion } from './HeightQuestion';
import { MeasurementsForm } from './MeasurementsForm';
import { useMeasurementsForm } from './useMeasurementsForm';

interface Props {
  renderHeader: (unsaved: boolean) => ReactNode;
  /** Begins by offering an estimate, even where measurements are saved. */
  fromNewPhoto?: boolean;
  onSaved: () => void;
}

/** Height first, then an estimate from the photo, then the five measures to check and save. */
export function MeasurementsFlow(props: Props) {
  const query = useMeasurements();
  if (query.data !== undefined) return <Steps {...props} saved={query.data} />;
  return (
    <Screen testID="state-screen" layout="fill" header={props.renderHeader(false)}>
      <QueryState query={query} />
    </Screen>
  );
}

function Steps({
  renderHeader,
  fromNewPhoto,
  onSaved,
  saved,
}: Props & { saved: MeasurementsEntry | null }) {
  const { t } = useTranslation('measurements');
  const photo = useReferencePhoto();
  const { form, estimate, estimating, sent } = useMeasurementsForm(saved);
  const [askingHeight, setAskingHeight] = useState(fromNewPhoto ?? !saved);
  const saving = useSaveMeasurements();
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const header = renderHeader(form.formState.isDirty);

  const startEstimate = (photoId: string) => {
    saving.reset();
    estimating.mutate(photoId, {
      onSuccess: filled => setAskingHeight(asking => asking && !filled),
    });
  };
  const save = form.handleSubmit(draft => {
    estimating.reset();
    saving.mutate(entryOf(draft, estimate), {
      onSuccess: () => {
        allowLeaving();
        onSaved();
      },
    });
  });

  if (sent !== null) {
    return (
      <Screen testID="measurements-estimating" layout="fill" header={header}>
        <PhotoProgress uri={photo?.uri} sent={sent} steps={[t('progress.measuring')]} current={0} />
      </Screen>
    );
  }

  const failure = (
    <FailureNotice error={estimating.error ?? saving.error} testID="measurements-error" />
  );
  if (askingHeight && photo) {
    const choices = (
      <>
        {failure}
        <Button
          label={t('height.estimate')}
          testID="measurements-estimate"
          busy={estimating.isPending}
          onPress={() => startEstimate(photo.id)}
        />
        <Button
          kind="quiet"
          label={t(saved ? 'height.keep' : 'height.type')}
          testID="measurements-type"
          onPress={() => setAskingHeight(false)}
        />
      </>
    );
    return (
      <Screen testID="measurements-height-step" header={header} footer={choices}>
        <HeightQuestion control={form.control} />
      </Screen>
    );
  }

  const actions = (
    <>
      {failure}
      <Button
        label={t('form.save')}
        testID="measurements-save"
        busy={saving.isPending}
        onPress={() => void save()}
      />
    </>
  );
  return (
    <Screen testID="measurements-screen" header={header} footer={actions}>
      <MeasurementsForm
        control={form.control}
        estimate={estimate}
        onEstimate={photo ? () => startEstimate(photo.id) : undefined}
      />
    </Screen>
  );
}
