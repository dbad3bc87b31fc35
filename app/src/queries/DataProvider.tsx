import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { AppState } from 'react-native';
import { queryClient } from './cache/client';
import { resumeSession } from './session';

// The default listener needs a browser. Without this one, no stale query refetches on resume.
focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription.remove();
});

/** Mounted once, at the root: every hook in this folder needs it. */
export function DataProvider({ children }: PropsWithChildren) {
  useEffect(() => resumeSession(), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
