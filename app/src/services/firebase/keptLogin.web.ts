export { browserLocalPersistence as keptLogin } from 'firebase/auth';
