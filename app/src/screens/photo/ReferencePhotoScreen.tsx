import { useTranslation } from 'react-i18next';
import { Header } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { PhotoFlow } from './PhotoFlow';

export function ReferencePhotoScreen({ navigation }: ScreenProps<'ReferencePhoto'>) {
  const { t } = useTranslation('photo');
  return (
    <PhotoFlow
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
      onSaved={() => navigation.replace('Measurements', { fromNewPhoto: true })}
    />
  );
}
