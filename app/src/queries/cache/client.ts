import { QueryClient } from '@tanstack/react-query';
import { failureOf } from '../../services/failure';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && failureOf(error).temporary },
    // Offline, a change fails at once and says so. Paused, it would be lost with the app.
    mutations: { networkMode: 'always' },
  },
});
