import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button does this instead of leaving the screen. */
export function useAndroidBack(active: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [active, onBack]);
}
