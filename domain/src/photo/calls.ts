import { z } from 'zod';
import { idSchema } from '../documents/collection';
import { defineCall } from '../documents/contract';
import { photoVerdictSchema } from './checks';

/** The phone's checks, run by the server for a phone that cannot. */
export const checkPhotoCall = defineCall(
  'checkPhoto',
  z.strictObject({ uploadId: idSchema }),
  photoVerdictSchema,
);
