import { lengthUnitSchema } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components';
import { useUpdateProfile } from '@/queries/profile';
import { toastFailure } from './FailureNotice';
import { useLengths } from './useLengths';

export function UnitSwitch({ testID }: { testID: string }) {
  const { t } = useTranslation();
  const { unit } = useLengths();
  const update = useUpdateProfile();
  return (
    <View style={{ width: 104 }}>
      <Segmented
        label={t('unit.label')}
        testID={testID}
        options={lengthUnitSchema.options.map(value => ({ value, label: t(`unit.${value}`) }))}
        value={unit}
        onChange={units => update.mutate({ units }, { onError: toastFailure })}
      />
    </View>
  );
}
