import type { Body } from '../body/body';
import type { Stage } from '../stage';
import { relabelCoatAroundLegs } from './coatAroundLegs';
import { relabelCoatTails } from './coatTails';
import { relabelDetachedShoes, relabelRaggedShoeTops, relabelShoeUppers } from './shoes';
import { relabelStrayHair } from './strayHair';
import { relabelStraySkin } from './straySkin';
import { relabelStrayTop } from './strayTop';

/** Corrects, in `stage.regions`, the parser errors that the body model reveals. */
export function relabelRegions(stage: Stage, body: Body): void {
  relabelStraySkin(stage, body);
  relabelStrayHair(stage, body);
  relabelStrayTop(stage, body);
  relabelCoatTails(stage, body);
  relabelCoatAroundLegs(stage, body);
  relabelShoeUppers(stage, body);
  relabelRaggedShoeTops(stage, body);
  relabelDetachedShoes(stage);
}
