export { estimateFromSilhouette, estimateMeasurements } from './estimate';
export { measurePerson } from './measurePerson';
export { standingScale } from './stance';
