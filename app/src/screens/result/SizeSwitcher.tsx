import type { TryOn } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components';

interface Props {
  tryOn: TryOn;
  size: string;
  onChange: (size: string) => void;
}

export function SizeSwitcher({ tryOn, size, onChange }: Props) {
  const { t } = useTranslation('result');
  const options = tryOn.sizes.map(value => {
    if (!tryOn.results.some(result => result.size === value)) {
      return {
        value,
        label: value,
        note: t(tryOn.stage ? 'size.drawing' : 'size.missing'),
        disabled: true,
      };
    }
    return {
      value,
      label: value,
      note: value === tryOn.recommendedSize ? t('size.recommended') : undefined,
    };
  });
  return (
    <Segmented
      label={t('size.label')}
      testID="result-size"
      options={options}
      value={size}
      onChange={onChange}
    />
  );
}
