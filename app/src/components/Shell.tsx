import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { fonts, ThemeProvider } from '@/theme';
import { CrashBoundary } from './CrashBoundary';
import { DialogHost } from './Dialog';
import { KeyboardRoot } from './keyboard';
import { ToastHost } from './Toast';

/** Everything that the design system needs above it. */
export function Shell({ preference, children }: ComponentProps<typeof ThemeProvider>) {
  const [fontsLoaded, fontError] = useFonts(fonts);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <ThemeProvider preference={preference}>
            <CrashBoundary>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <DialogHost />
              <ToastHost />
            </CrashBoundary>
          </ThemeProvider>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
