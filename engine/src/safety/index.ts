export { assertSafe } from './assertSafe';
