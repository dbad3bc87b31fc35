import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';

export function BatchButton() {
  const { t } = useTranslation('batch');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Moon}
      label={t('title')}
      testID="wardrobe-batch"
      onPress={() => navigation.navigate('Batch')}
    />
  );
}
