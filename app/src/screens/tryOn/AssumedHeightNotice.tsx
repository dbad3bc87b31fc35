import { ASSUMED_HEIGHT_CM } from '@hemline/domain';
import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useMeasurements } from '@/queries/measurements';
import { useLengths } from '../shared/useLengths';

/** Without the owner's height, every hem would be drawn for someone else's. */
export function AssumedHeightNotice() {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const { formatHeight } = useLengths();
  const measurements = useMeasurements().data;
  if (measurements === undefined || measurements?.heightCm) return null;
  return (
    <Notice
      icon={Ruler}
      message={t('height.assumed', { height: formatHeight(ASSUMED_HEIGHT_CM) })}
      action={{ label: t('height.add'), onPress: () => navigation.navigate('Measurements') }}
      testID="try-on-height"
    />
  );
}
