import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';

export function BatchButton() {
  const { t } = useTranslation('batch');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={AlarmClock}
      label={t('title')}
      testID="wardrobe-batch"
      onPress={() => navigation.navigate('Batch')}
    />
  );
}
