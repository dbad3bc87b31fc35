export { publicRoute, type Route } from './route';
