import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ListRow, Stack } from '@/components';
import { useConfirmedSignOut } from './useConfirmedSignOut';

export function AccountRows() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const signOut = useConfirmedSignOut();
  return (
    <Stack>
      <ListRow
        icon={ShieldCheck}
        label={t('privacy.title')}
        testID="profile-privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={Download}
        label={t('export.title')}
        testID="profile-export"
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon={Flag}
        label={t('report.title')}
        testID="profile-report"
        onPress={() => navigation.navigate('Report')}
      />
      <ListRow
        icon={ScrollText}
        label={t('licences.title')}
        testID="profile-licences"
        onPress={() => navigation.navigate('Licences')}
      />
      <ListRow
        icon={LogOut}
        destructive
        label={t('signOut.action')}
        testID="profile-sign-out"
        onPress={signOut}
      />
      <ListRow
        icon={Trash}
        destructive
        label={t('deletion.row')}
        testID="profile-delete"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Stack>
  );
}
