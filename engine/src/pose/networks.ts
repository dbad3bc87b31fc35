import type { Picture } from '../raster/raster';

export const DETECTOR_SIDE = 224;
export const LANDMARK_SIDE = 256;

/** BlazePose's two models. Each takes a square picture of its own size and returns raw outputs. */
export interface PoseNetworks {
  detect(view: Picture): Promise<{ boxes: Float32Array; logits: Float32Array }>;
  locate(
    view: Picture,
  ): Promise<{ landmarks: Float32Array; confidence: number; matteLogits: Float32Array }>;
}
