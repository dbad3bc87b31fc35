import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';
import { useTryOnTerms } from './useTryOnTerms';

export function CreditBalance() {
  const { t } = useTranslation();
  const terms = useTryOnTerms();
  if (!terms) return null;
  const text = terms.cost === 0 ? t('premium') : t('credits', { count: terms.credits });
  return <Badge text={text} testID="credit-balance" />;
}
