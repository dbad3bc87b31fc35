import type { Body } from '../body/body';
import type { Stage } from '../stage';
import { relabelCoatTails } from './coatTails';
import { relabelDetachedShoes, relabelShoeUppers } from './shoes';
import { relabelStrayHair } from './strayHair';
import { relabelStraySkin } from './straySkin';

/** Corrects, in `stage.regions`, the parser errors that the body model reveals. */
export function relabelRegions(stage: Stage, body: Body): void {
  relabelStraySkin(stage, body);
  relabelStrayHair(stage, body);
  relabelCoatTails(stage, body);
  relabelShoeUppers(stage, body);
  relabelDetachedShoes(stage);
}
