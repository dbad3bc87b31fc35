import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { queryClient } from './cache/client';
import { resumeSession } from './session';

/** Mounted once, at the root: every hook in this folder needs it. */
export function DataProvider({ children }: PropsWithChildren) {
  useEffect(() => resumeSession(), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
