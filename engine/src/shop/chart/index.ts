export { readChartText } from './readChartText';
