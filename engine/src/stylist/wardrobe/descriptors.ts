import { COLOUR_NAMES, type ColourName } from '@hemline/domain';
import { COLOUR_WORDS } from './colours';
import { type Feature, FEATURES } from './features';
import { type Kind, KINDS } from './kinds';

/** A word for clothes, in a piece's name or in a request. One of the three is set. */
export interface Descriptor {
  kind?: Kind;
  feature?: Feature;
  colour?: ColourName;
}

export const DESCRIPTORS: [string, Descriptor][] = [
  ...KINDS.map((kind): [string, Descriptor] => [kind.names, { kind }]),
  ...FEATURES.map((feature): [string, Descriptor] => [feature.names, { feature }]),
  ...COLOUR_NAMES.map((colour): [string, Descriptor] => [COLOUR_WORDS[colour], { colour }]),
];
