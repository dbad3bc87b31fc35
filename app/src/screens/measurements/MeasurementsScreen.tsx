import { useTranslation } from 'react-i18next';
import { Header, showToast } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { MeasurementsFlow } from './MeasurementsFlow';

export function MeasurementsScreen({ navigation, route }: ScreenProps<'Measurements'>) {
  const { t } = useTranslation('measurements');
  return (
    <MeasurementsFlow
      renderHeader={() => <Header title={t('title')} onBack={() => navigation.goBack()} />}
      fromNewPhoto={route.params?.fromNewPhoto}
      onSaved={() => {
        showToast(t('form.saved'));
        navigation.goBack();
      }}
    />
  );
}
