import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useProfile } from '@/queries/profile';
import { useForecast } from '@/queries/weather';

/** Says why the week shows no weather. */
export function ForecastNotice() {
  const { t } = useTranslation(['planner', 'common']);
  const navigation = useNavigation();
  const city = useProfile().data?.city;
  const { data, isLoading, isError, refetch } = useForecast();

  if (!city) {
    const action = { label: t('city.add'), onPress: () => navigation.navigate('City') };
    return (
      <Notice
        icon={CloudSun}
        message={t('weather.noCity')}
        testID="forecast-no-city"
        action={action}
      />
    );
  }
  if (data) return null;
  if (isLoading)
    return <Notice icon={CloudSun} message={t('weather.loading')} testID="forecast-loading" />;
  return (
    <Notice
      icon={CloudOff}
      title={t('weather.unavailable')}
      message={t('weather.unavailableBody')}
      testID="forecast-unavailable"
      action={isError ? { label: t('common:retry'), onPress: () => void refetch() } : undefined}
    />
  );
}
