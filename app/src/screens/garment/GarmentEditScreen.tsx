import { type Garment } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Header, Notice, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useGarment, useUpdateGarment } from '@/queries/garments';
import { FailureNotice } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { CutoutPicture } from './CutoutPicture';
import { useDetailsForm } from './detailsForm';
import { ChartField } from './fields/ChartField';
import { ColoursField } from './fields/ColoursField';
import { KindFields } from './fields/KindFields';
import { MaterialField } from './fields/MaterialField';
import { OccasionsField } from './fields/OccasionsField';
import { SeasonsField } from './fields/SeasonsField';

type Props = ScreenProps<'GarmentEdit'>;

export function GarmentEditScreen(props: Props) {
  const query = useGarment(props.route.params.id);
  return query.data ? (
    <Editor {...props} garment={query.data} />
  ) : (
    <QueryStateScreen query={query} />
  );
}

function Editor({ navigation, route, garment }: Props & { garment: Garment }) {
  const { t } = useTranslation(['garment', 'common']);
  const { id, justAdded } = route.params;
  const { control, handleSubmit, formState } = useDetailsForm(garment);
  const { isDirty, errors } = formState;
  const update = useUpdateGarment();
  const allowLeaving = useLeaveGuard(isDirty);

  const close = () => {
    allowLeaving();
    if (justAdded) navigation.replace('Garment', { id });
    else navigation.goBack();
  };
  const save = handleSubmit(changes => {
    if (isDirty) update.mutate({ garment, changes }, { onSuccess: close });
    else close();
  });

  const actions = (
    <>
      {Object.keys(errors).length > 0 && (
        <Notice tone="problem" message={t('edit.invalid')} testID="garment-invalid" />
      )}
      <FailureNotice error={update.error} testID="garment-error" />
      <Button
        label={t('common:save')}
        testID="garment-save"
        busy={update.isPending}
        onPress={() => void save()}
      />
    </>
  );

  return (
    <Screen
      testID="garment-edit-screen"
      header={
        <Header
          title={t(justAdded ? 'edit.addedTitle' : 'edit.title')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={actions}
    >
      <CutoutPicture garment={garment} aspect={3 / 2} />
      <FormField
        control={control}
        name="name"
        label={t('field.name')}
        testID="garment-name"
        error={errors.name?.type === 'too_small' ? t('edit.nameMissing') : errors.name?.message}
      />
      <KindFields control={control} />
      <ChartField control={control} />
      <FormField
        control={control}
        name="brand"
        label={t('field.brand')}
        testID="garment-brand"
        autoCapitalize="words"
      />
      <MaterialField control={control} />
      <ColoursField control={control} />
      <SeasonsField control={control} />
      <OccasionsField control={control} />
    </Screen>
  );
}
