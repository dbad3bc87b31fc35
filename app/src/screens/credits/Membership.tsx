import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button, Notice, Screen } from '@/components';
import { toastFailure } from '../shared/FailureNotice';
import { PremiumPitch } from './PremiumPitch';
import { RestoreButton } from './RestoreButton';

const SUBSCRIPTIONS_PAGE = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

interface Props {
  header: ReactNode;
  until: number;
  credits: number;
}

/** What Get credits becomes for an account that has Premium. */
export function Membership({ header, until, credits }: Props) {
  const { t } = useTranslation('credits', { keyPrefix: 'member' });
  const actions = (
    <>
      {SUBSCRIPTIONS_PAGE && (
        <Button
          kind="outline"
          label={t('manage')}
          testID="premium-manage"
          onPress={() => void Linking.openURL(SUBSCRIPTIONS_PAGE).catch(toastFailure)}
        />
      )}
      <RestoreButton />
    </>
  );
  return (
    <Screen testID="membership-screen" header={header} footer={actions}>
      <PremiumPitch title={t('title')} body={t('until', { date: format(until, 'd MMMM yyyy') })} />
      <Notice
        message={`${t('renewal')} ${t('credits', { count: credits })}`.trim()}
        testID="premium-renewal"
      />
    </Screen>
  );
}
