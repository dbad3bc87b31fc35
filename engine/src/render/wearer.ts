import type { PersonReading } from '../person/reading';
import type { CoarseField, Mask } from '../raster';
import { modelBody, type Body } from './body/body';
import { readLight, type Light } from './light';
import { extractOldFolds } from './oldFolds';
import { relabelRegions } from './relabel';
import { relabelSkinColouredCloth } from './relabel/skinColouredCloth';
import type { KnownBody } from './request';
import { stageOf, type Stage } from './stage';
import { findArms, type SeenArms } from './undress/arms';
import { readComplexion, type Complexion } from './undress/complexion';
import { drawFigure, type Figure } from './undress/figure';
import { findHead, type Head } from './undress/head';
import { findHeld } from './undress/held';
import { readOldClothes, type OldClothes } from './undress/oldClothes';

/** All that is worked out once about the person, whatever they then try on. */
export interface Wearer {
  stage: Stage;
  body: Body;
  light: Light;
  oldFolds: CoarseField | null;
  figure: Figure;
  head: Head;
  arms: SeenArms;
  held: Mask;
  oldClothes: OldClothes;
  complexion: Complexion;
}

export function studyWearer(person: PersonReading, known: KnownBody): Wearer {
  const stage = stageOf(person);
  relabelSkinColouredCloth(stage);
  const body = modelBody(stage, known);
  relabelRegions(stage, body);
  const light = readLight(stage, body);
  const figure = drawFigure(stage.photo, body);
  const oldClothes = readOldClothes(stage, body);
  const complexion = readComplexion(stage, body, light);
  return {
    stage,
    body,
    light,
    oldFolds: extractOldFolds(stage, body),
    figure,
    head: findHead(stage, body),
    arms: findArms(stage, body, figure, complexion.tone),
    held: findHeld(stage, body, figure, oldClothes),
    oldClothes,
    complexion,
  };
}
