export { currentStack, mediaFolder, type Stack } from './description';
export { LOCAL_PROJECT } from './settings';
