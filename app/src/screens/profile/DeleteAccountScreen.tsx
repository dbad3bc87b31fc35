import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import Shirt from 'lucide-react-native/icons/shirt';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ask, Button, Header, Intro, ListRow, Notice, Panel, Screen, Tip } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useDeleteAccount } from '@/queries/account';
import { useOnline } from '@/services/connection';
import { ConnectionNotice, FailureNotice } from '../shared/FailureNotice';
import { useTryOnTerms } from '../shared/useTryOnTerms';

const LOSSES = [
  { key: 'wardrobe', icon: Shirt },
  { key: 'looks', icon: Images },
  { key: 'credits', icon: Coins },
  { key: 'login', icon: UserRound },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const online = useOnline();
  const premium = useTryOnTerms()?.cost === 0;
  const deletion = useDeleteAccount();

  const confirm = async () => {
    const question = { title: t('question'), body: t('final'), confirmLabel: t('confirm') };
    if (await ask({ ...question, destructive: true })) deletion.mutate();
  };
  const actions = (
    <>
      <ConnectionNotice message={t('needsConnection')} />
      {online && <FailureNotice error={deletion.error} testID="delete-error" />}
      <Button
        destructive
        label={t('action')}
        testID="delete-account"
        disabled={!online}
        busy={deletion.isPending}
        onPress={() => void confirm()}
      />
    </>
  );

  return (
    <Screen
      testID="delete-screen"
      header={<Header onBack={() => navigation.goBack()} />}
      footer={actions}
    >
      <Intro title={t('title')} body={t('body')} />
      {premium && (
        <Notice
          tone="problem"
          title={t('premium.title')}
          message={t('premium.body')}
          testID="delete-premium"
        />
      )}
      <Panel>
        {LOSSES.map(({ key, icon }) => (
          <Tip key={key} icon={icon} title={t(`${key}.title`)} body={t(`${key}.body`)} />
        ))}
      </Panel>
      <ListRow
        icon={Download}
        label={t('exportFirst')}
        testID="delete-export"
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
