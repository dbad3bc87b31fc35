import { UNDECIDED_DAYS } from '@hemline/domain';
import { format } from 'date-fns/format';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Database from 'lucide-react-native/icons/database';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Button, Header, Panel, Screen, Tip } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useProfile, useSetPhotoConsent } from '@/queries/profile';
import { FailureNotice } from '../shared/FailureNotice';

const PROMISES = [
  { key: 'stored', icon: Smartphone },
  { key: 'sent', icon: CloudUpload },
  { key: 'batch', icon: AlarmClock },
  { key: 'results', icon: Lock },
  { key: 'video', icon: Video },
  { key: 'account', icon: Database },
  { key: 'location', icon: MapPinOff },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation('profile', { keyPrefix: 'privacy' });
  const agreedAt = useProfile().data?.photoConsentAt;
  const consent = useSetPhotoConsent();

  return (
    <Screen
      testID="privacy-screen"
      header={<Header title={t('title')} onBack={() => navigation.goBack()} />}
    >
      <Panel testID="privacy-consent">
        {agreedAt ? (
          <>
            <Tip
              icon={ShieldCheck}
              title={t('consent.givenTitle', { date: format(agreedAt, 'd MMMM yyyy') })}
              body={t('consent.givenBody')}
            />
            <Button
              kind="outline"
              compact
              label={t('consent.withdraw')}
              testID="privacy-withdraw"
              busy={consent.isPending}
              onPress={() => consent.mutate(false)}
            />
          </>
        ) : (
          <Tip icon={ShieldOff} title={t('consent.missingTitle')} body={t('consent.missingBody')} />
        )}
        <FailureNotice error={consent.error} testID="privacy-error" />
      </Panel>
      {PROMISES.map(({ key, icon }) => (
        <Tip
          key={key}
          icon={icon}
          title={t(`${key}.title`)}
          body={t(`${key}.body`, { count: UNDECIDED_DAYS })}
        />
      ))}
    </Screen>
  );
}
