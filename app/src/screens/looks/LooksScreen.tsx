import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { CreditBalance } from '../shared/CreditBalance';
import { TabHeader } from '../shared/TabHeader';
import { LooksGrid } from './LooksGrid';

export function LooksScreen() {
  const { t } = useTranslation('looks');
  return (
    <Screen
      testID="looks-screen"
      layout="fill"
      inTab
      header={<TabHeader title={t('title')} trailing={<CreditBalance />} />}
    >
      <LooksGrid />
    </Screen>
  );
}
