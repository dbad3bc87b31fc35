import { themeChoiceSchema } from '@hemline/domain';
import { format } from 'date-fns/format';
import Camera from 'lucide-react-native/icons/camera';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { Header, ListRow, Screen, Section, Segmented, Stack } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useMeasurements } from '@/queries/measurements';
import { useProfile, useUpdateProfile } from '@/queries/profile';
import { useReferencePhoto } from '@/stores/referencePhoto';
import { toastFailure } from '../shared/FailureNotice';
import { QueryState } from '../shared/QueryState';
import { UnitSwitch } from '../shared/UnitSwitch';
import { AccountRows } from './AccountRows';
import { AccountSummary } from './AccountSummary';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const query = useProfile();
  const photo = useReferencePhoto();
  const measurements = useMeasurements().data;
  const update = useUpdateProfile();

  return (
    <Screen
      testID="profile-screen"
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
    >
      {query.data ? <AccountSummary profile={query.data} /> : <QueryState query={query} />}
      <Stack>
        <ListRow
          icon={Camera}
          label={t('photo')}
          value={photo ? format(photo.capturedAt, 'd MMM yyyy') : t('notAdded')}
          testID="profile-photo"
          onPress={() => navigation.navigate('ReferencePhoto')}
        />
        <ListRow
          icon={PersonStanding}
          label={t('measurements')}
          value={
            measurements === null
              ? t('notAdded')
              : measurements && t(`source.${measurements.source}`)
          }
          testID="profile-measurements"
          onPress={() => navigation.navigate('Measurements')}
        />
        <ListRow
          icon={Ruler}
          label={t('common:unit.label')}
          value={<UnitSwitch testID="profile-unit" />}
          testID="profile-units"
        />
      </Stack>
      <Section title={t('theme.label')}>
        <Segmented
          label={t('theme.label')}
          testID="profile-theme"
          options={themeChoiceSchema.options.map(value => ({ value, label: t(`theme.${value}`) }))}
          value={query.data?.theme ?? 'system'}
          onChange={theme => update.mutate({ theme }, { onError: toastFailure })}
        />
      </Section>
      <AccountRows />
    </Screen>
  );
}
