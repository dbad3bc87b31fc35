import { GOODS, planAt, type ProductId } from '@hemline/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, Screen, Segmented, Stack } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useProducts } from '@/queries/billing';
import { useProfile } from '@/queries/profile';
import { useIsGuest } from '@/queries/session';
import { useNow } from '../shared/clock';
import { ConnectionNotice } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { BalancePanel } from './BalancePanel';
import { Checkout } from './Checkout';
import { Membership } from './Membership';
import { Offers } from './Offers';
import { PremiumPitch } from './PremiumPitch';
import { RestoreButton } from './RestoreButton';

const KINDS = ['pack', 'premium'] as const;

export function CreditsScreen({ navigation, route }: ScreenProps<'Credits'>) {
  const { t } = useTranslation(['credits', 'common']);
  const { show = 'pack', returning } = route.params ?? {};
  const query = useProfile();
  const products = useProducts().data;
  const guest = useIsGuest();
  const now = useNow();
  const [chosenId, setChosenId] = useState<ProductId>();

  const profile = query.data;
  if (!profile) return <QueryStateScreen title={t('title.pack')} query={query} />;

  const history = (
    <IconButton
      icon={ReceiptText}
      label={t('history.title')}
      testID="credits-history"
      onPress={() => navigation.navigate('CreditHistory')}
    />
  );
  const header = (title: string) => (
    <Header title={title} onBack={() => navigation.goBack()} trailing={history} />
  );
  const { premiumUntil, credits } = profile;
  if (premiumUntil && planAt(profile, now) === 'premium') {
    return (
      <Membership header={header(t('common:premium'))} until={premiumUntil} credits={credits} />
    );
  }

  const onOffer = products?.filter(({ id }) => GOODS[id].kind === show);
  const chosen = onOffer?.find(({ id }) => id === chosenId) ?? onOffer?.[0];
  const checkout = (
    <>
      <ConnectionNotice message={t('needsConnection')} />
      {chosen && (
        <Checkout
          product={chosen}
          terms={t(`${show}.terms`)}
          onBought={() => returning && navigation.isFocused() && navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <Screen testID="credits-screen" header={header(t(`title.${show}`))} footer={checkout}>
      <Stack gap="lg">
        <Segmented
          label={t('kind')}
          testID="credits-show"
          options={KINDS.map(value => ({ value, label: t(`${value}.tab`) }))}
          value={show}
          onChange={kind => navigation.setParams({ show: kind })}
        />
        {show === 'pack' ? (
          <BalancePanel
            profile={profile}
            onWatch={() =>
              guest
                ? navigation.navigate('LinkAccount')
                : navigation.navigate('Video', { returning })
            }
          />
        ) : (
          <PremiumPitch title={t('premium.title')} body={t('premium.body')} />
        )}
      </Stack>
      <Stack gap="xs">
        <Offers onOffer={onOffer} chosen={chosen} onChoose={setChosenId} />
        {show === 'premium' && <RestoreButton />}
      </Stack>
    </Screen>
  );
}
