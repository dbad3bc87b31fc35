import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform, StatusBar, useColorScheme } from 'react-native';
import { palettes, type Scheme } from './colours';
import { SchemeContext } from './scheme';

interface Props {
  preference: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? system : preference;

  useEffect(() => {
    // Makes the keyboard, pickers and share sheet follow the choice too.
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
}

/** For the camera and for a picture that fills the screen. */
export function AlwaysDark({ children }: { children: ReactNode }) {
  return (
    <SchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      {children}
    </SchemeContext>
  );
}
