import type { PhotoVerdict } from '@hemline/domain';
import { poseNetworks } from '../models/litert';
import { CHECK_SIDE, checkPhoto } from '../pose';
import { decodePicture } from '../raster';

/** The phone's photo checks, run on the server. */
export async function checkReferencePhoto(bytes: Uint8Array): Promise<PhotoVerdict> {
  return checkPhoto(await decodePicture(bytes, CHECK_SIDE), await poseNetworks());
}
