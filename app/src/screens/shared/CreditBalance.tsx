import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Tappable } from '@/components';
import { size } from '@/theme';
import { useTryOnTerms } from './useTryOnTerms';

export function CreditBalance() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terms = useTryOnTerms();
  if (!terms) return null;
  const text = terms.cost === 0 ? t('premium') : t('credits', { count: terms.credits });
  return (
    <Tappable
      label={text}
      testID="credit-balance-open"
      style={{ minHeight: size.touch, justifyContent: 'center', flexShrink: 1 }}
      onPress={() => navigation.navigate('Credits', { returning: true })}
    >
      <Badge text={text} testID="credit-balance" />
    </Tappable>
  );
}
