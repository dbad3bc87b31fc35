import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components';

interface Props {
  texts: readonly string[];
  scrolls?: boolean;
  disabled: boolean;
  onPick: (text: string) => void;
}

export function Suggestions({ texts, scrolls, disabled, onPick }: Props) {
  const { t } = useTranslation('stylist');
  return (
    <ChipGroup label={t('suggestions')} scrolls={scrolls}>
      {texts.map(text => (
        <Chip
          key={text}
          role="button"
          label={text}
          testID="stylist-suggestion"
          disabled={disabled}
          onPress={() => onPick(text)}
        />
      ))}
    </ChipGroup>
  );
}
