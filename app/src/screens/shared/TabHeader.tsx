import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, IconButton, Notice } from '@/components';
import { useSession } from '@/queries/session';
import { useOnline } from '@/services/connection';
import { margin, space } from '@/theme';

interface Props {
  title: string;
  trailing?: ReactNode;
  /** The tab has its own notice for when it is offline. */
  explainsOffline?: boolean;
}

/** A tab's header: the way to Profile, and a word when the tab shows only what was cached. */
export function TabHeader({ title, trailing, explainsOffline }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const lapsed = useSession().status === 'lapsed';

  return (
    <>
      <Header
        title={title}
        trailing={trailing}
        leading={
          <IconButton
            icon={UserRound}
            label={t('profile')}
            testID="header-profile"
            onPress={() => navigation.navigate('Profile')}
          />
        }
      />
      {!online && !explainsOffline && (
        <View style={styles.notice}>
          <Notice icon={WifiOff} message={t('offline')} testID="offline-notice" />
        </View>
      )}
      {online && lapsed && (
        <View style={styles.notice}>
          <Notice
            tone="problem"
            message={t('lapsed')}
            testID="lapsed-notice"
            action={{ label: t('signIn'), onPress: () => navigation.navigate('Welcome') }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: margin.pictures, paddingBottom: space.sm },
});
