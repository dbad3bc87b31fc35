import { checkPhotoCall } from '@hemline/domain';
import { useMutation } from '@tanstack/react-query';
import { call } from '../services/firebase/call';
import { type Outgoing, upload } from '../services/media/upload';

/** For a phone whose own checker will not run. */
export function useServerPhotoCheck() {
  return useMutation({
    mutationFn: async (photo: Outgoing) =>
      call(checkPhotoCall, { uploadId: await upload('referencePhoto', photo) }),
  });
}
