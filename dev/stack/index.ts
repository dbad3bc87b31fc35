export { currentStack, mediaFolder, sampleShopUrl, type Stack } from './description';
export { LOCAL_PROJECT } from './settings';
