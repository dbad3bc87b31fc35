import { frameWithin, intoFrame, outOfFrame, type Frame } from '../pose/frame';
import type { Figure } from '../pose/locate';
import { movePose, type Pose } from '../pose/pose';
import { blankField, sampleAt, type Box, type Field, type Picture, type Size } from '../raster';

/** What the parser is shown, all in the pixels of one frame. */
export interface Scene {
  view: Picture;
  matte: Field;
  pose: Pose;
}

/** `view` is what `frame` sees of the photo. */
export function sceneOf(view: Picture, frame: Frame, figure: Figure): Scene {
  const { origin, across, down } = frameWithin(figure.frame, frame);
  const matte = blankField(frame);
  for (let y = 0, pixel = 0; y < frame.height; y++) {
    for (let x = 0; x < frame.width; x++, pixel++) {
      const column = origin.x + across.x * x + down.x * y;
      matte.data[pixel] = sampleAt(figure.matte, column, origin.y + across.y * x + down.y * y);
    }
  }
  const pose = movePose(figure.pose, point => intoFrame(frame, point));
  return { view, matte, pose };
}

/** The part of the photo that the rough matte covers, or all of it if the matte is empty. */
export function extentOf({ matte, frame }: Figure, photo: Size): Box {
  let [left, right, top, bottom] = [photo.width, -1, photo.height, -1];
  for (let row = 0; row < matte.height; row++) {
    for (let column = 0; column < matte.width; column++) {
      if (matte.data[row * matte.width + column] < 0.5) continue;
      const { x, y } = outOfFrame(frame, { x: column, y: row });
      if (x < 0 || y < 0 || x >= photo.width || y >= photo.height) continue;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
    }
  }
  return right < 0
    ? { left: 0, top: 0, width: photo.width, height: photo.height }
    : { left, top, width: right - left + 1, height: bottom - top + 1 };
}
