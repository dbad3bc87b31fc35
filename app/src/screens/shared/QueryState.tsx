import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button, Header, LoadingView, Screen, StateView } from '@/components';
import { useSession } from '@/queries/session';
import { useOnline } from '@/services/connection';
import { failureText } from './FailureNotice';

type Query = Pick<UseQueryResult, 'data' | 'error' | 'refetch'>;

/** Stands in for data that is not there: gone (null), offline, failed or still loading. */
export function QueryState({ query }: { query: Query }) {
  const { t } = useTranslation(['common', 'failures']);
  const online = useOnline();
  const { status } = useSession();
  const failed = { icon: CloudOff, title: t('loadFailed'), testID: 'state-error' };

  if (query.data === null) {
    return (
      <StateView icon={SearchX} title={t('gone.title')} body={t('gone.body')} testID="state-gone" />
    );
  }
  if (!online) {
    return (
      <StateView
        icon={WifiOff}
        title={t('needsConnection')}
        body={t('notCached')}
        testID="state-offline"
      />
    );
  }
  if (status === 'lapsed') return <StateView {...failed} body={t('failures:signed_out')} />;
  if (!query.error) return <LoadingView />;
  return (
    <StateView {...failed} body={failureText(query.error)}>
      <Button label={t('retry')} testID="state-retry" onPress={() => void query.refetch()} />
    </StateView>
  );
}

/** The same as a whole screen, for one that can show nothing without its data. */
export function QueryStateScreen({ title, query }: { title?: string; query: Query }) {
  const navigation = useNavigation();
  const onBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;
  return (
    <Screen testID="state-screen" layout="fill" header={<Header title={title} onBack={onBack} />}>
      <QueryState query={query} />
    </Screen>
  );
}
