export { searchCities } from './search';
