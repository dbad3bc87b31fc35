export { openFittingRoom } from './fittingRoom';
export type { FittingRoom, KnownBody, Piece, Render } from './request';
