export { findDuplicate } from './duplicates';
export type { ScannedPiece } from './readPiece';
export { scanRail } from './scanRail';
