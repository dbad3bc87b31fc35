export { findWearer, type Wearer } from './findWearer';
export { liftPiece, type LiftedPiece } from './liftPiece';
export { inferSubtype } from './subtype';
