export { readProductPage } from './readProductPage';
