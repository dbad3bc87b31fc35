import { skipToken, useQuery } from '@tanstack/react-query';
import { localPicture } from '../services/media/offlineCopy';

/** The address on this device of the picture at a media path. Once shown, it is there offline. */
export function usePicture(path: string | null | undefined) {
  return useQuery({
    queryKey: ['picture', path],
    queryFn: path ? () => localPicture(path) : skipToken,
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
}
