import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field } from '@/components';
import type { DetailsControl } from '../detailsForm';

export function MaterialField({ control }: { control: DetailsControl }) {
  const { t } = useTranslation('garment');
  const { field: material, fieldState } = useController({ control, name: 'material' });
  const { field: confirmed } = useController({ control, name: 'materialConfirmed' });
  const confirm = () => confirmed.onChange(true);
  const guess = !confirmed.value && {
    hint: t('edit.materialGuessed'),
    trailing: (
      <Button
        kind="quiet"
        compact
        label={t('edit.confirmMaterial')}
        testID="garment-material-confirm"
        onPress={confirm}
      />
    ),
  };

  return (
    <Field
      {...guess}
      label={t('field.material')}
      testID="garment-material"
      error={fieldState.error?.message}
      value={material.value}
      onChangeText={text => {
        material.onChange(text);
        confirm();
      }}
    />
  );
}
