import { drawSkirt, drawTrousers } from './bottoms';
import type { Cut } from './cuts';
import type { Dice } from '../../common/dice';
import type { Sketch } from './sketch';
import { drawTorso } from './torso';

export type * from './cuts';
export { Dice } from '../../common/dice';
export type { Fabric, Print } from './fabrics';
export { hang } from './hangers';
export { paintLabels, paintSketch, type Frame, type Look, type Pen } from './paint';
export { portray } from './portray';
export { extentOf, moveSketch, type Sketch } from './sketch';

export function drawGarment(cut: Cut, dice: Dice): Sketch {
  switch (cut.kind) {
    case 'torso':
      return drawTorso(cut, dice);
    case 'trousers':
      return drawTrousers(cut, dice);
    case 'skirt':
      return drawSkirt(cut, dice);
  }
}
