import type { PhotoVerdict } from '@hemline/domain';
import { poseNetworks } from '../models/litert';
import { CHECK_SIDE, checkPhoto } from '../pose';
import { decodeOpaquePicture } from '../raster';

/** The phone's photo checks, run on the server. */
export async function checkReferencePhoto(bytes: Uint8Array): Promise<PhotoVerdict> {
  return checkPhoto(await decodeOpaquePicture(bytes, CHECK_SIDE), await poseNetworks());
}
