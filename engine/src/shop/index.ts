export { readChartPicture } from './chart/readChartPicture';
export { kindOfTitle } from './kindOfTitle';
export { cropScreenshot, readScreenshot } from './screenshot/readScreenshot';
export { fetchPicture, fetchProduct } from './web/fetchProduct';
