import type { TryOn } from '@hemline/domain';
import { useTranslation } from 'react-i18next';
import { ask, Header, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useDiscardTryOn, useTryOn } from '@/queries/tryOns';
import { usePhotoUri } from '@/stores/referencePhoto';
import { CreditBalance } from '../shared/CreditBalance';
import { toastFailure } from '../shared/FailureNotice';
import { QueryStateScreen } from '../shared/QueryState';
import { TryOnProgress } from '../tryOn/TryOnProgress';
import { FailedTryOn } from './FailedTryOn';
import { FinishedTryOn } from './FinishedTryOn';

/** Follows one try-on from the queue to its pictures, or to its failure. */
export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { t } = useTranslation(['result', 'tryOn']);
  const query = useTryOn(route.params.id);
  const discarding = useDiscardTryOn();
  // A try-on being discarded stays on show until the screen has closed.
  const tryOn = query.data ?? discarding.variables;
  const before = usePhotoUri(tryOn?.photoId);
  if (!tryOn) return <QueryStateScreen title={t('tryOn:title')} query={query} />;

  const discard = async (unwanted: TryOn) => {
    const confirmed = await ask({
      title: t('discard.title'),
      body: t(unwanted.creditCharged ? 'discard.bodyCharged' : 'discard.body'),
      confirmLabel: t('discard.action'),
      destructive: true,
    });
    if (!confirmed) return;
    await discarding.mutateAsync(unwanted);
    if (navigation.isFocused()) navigation.goBack();
  };

  const header = (
    <Header
      title={t('tryOn:title')}
      onBack={() => navigation.goBack()}
      trailing={<CreditBalance />}
    />
  );
  const [first] = tryOn.results;

  if (tryOn.status === 'failed') {
    return (
      <Screen testID="result-screen" layout="fill" header={header}>
        <FailedTryOn tryOn={tryOn} navigation={navigation} />
      </Screen>
    );
  }
  if (!first)
    return <TryOnProgress header={header} uri={before ?? undefined} sent={1} stage={tryOn.stage} />;
  return (
    <FinishedTryOn
      key={tryOn.id}
      header={header}
      tryOn={tryOn}
      first={first}
      before={before}
      discarding={discarding.isPending}
      onDiscard={() => void discard(tryOn).catch(toastFailure)}
    />
  );
}
