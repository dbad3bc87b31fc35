import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useSession } from '@/queries/session';
import { useDeviceRecordsLoaded } from '@/stores/deviceRecord';
import { useColours, useScheme } from '@/theme';
import { Background } from './Background';
import { linking } from './linking';
import { navigator } from './routes';
import { Screens } from './Screens';

export function Navigation() {
  const { status } = useSession();
  const loaded = useDeviceRecordsLoaded();
  const { page, ink } = useColours();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background: page, card: page, text: ink },
  };
  if (status === 'starting' || !loaded) return null;

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Screens />
      {status === 'signedIn' && <Background />}
    </NavigationContainer>
  );
}
