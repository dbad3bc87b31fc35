import { LIMITS } from '@hemline/domain';
import { minutesInHour } from 'date-fns/constants';
import { t as translate } from 'i18next';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice, type NoticeAction, showToast } from '@/components';
import { useOnline } from '@/services/connection';
import { failureOf } from '@/services/failure';

export function failureText(error: unknown): string {
  const { kind, rate } = failureOf(error);
  return rate
    ? translate('rateLimited', { calls: rate.calls, count: rate.minutes / minutesInHour })
    : translate(`failures:${kind}`, LIMITS);
}

/** For a failure that has no place of its own on the screen. */
export function toastFailure(error: unknown): void {
  showToast(failureText(error));
}

interface Props {
  /** Nothing is shown without one. */
  error: unknown;
  testID: string;
  action?: NoticeAction;
}

export function FailureNotice({ error, testID, action }: Props) {
  const { t } = useTranslation();
  if (!error) return null;
  const inSettings = failureOf(error).kind === 'camera_denied' && Platform.OS !== 'web';
  const openSettings = { label: t('settings'), onPress: () => void Linking.openSettings() };
  return (
    <Notice
      tone="problem"
      message={failureText(error)}
      testID={testID}
      action={action ?? (inSettings ? openSettings : undefined)}
    />
  );
}

/** Shown only while offline, beside an action that needs the server. */
export function ConnectionNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Notice
      icon={WifiOff}
      title={t('needsConnection')}
      message={message}
      testID="needs-connection"
    />
  );
}
