export { advise, type Consultation, type StylistRequest } from './advise';
export type { WardrobeItem } from './wardrobe/piece';
