export { CHECK_SIDE, checkPhoto } from './checks/checkPhoto';
export { compilePoseNetworks } from './compile';
export { findPeople, type People } from './findPeople';
export type { PoseNetworks } from './networks';
export type { Joint, Pose } from './pose';
