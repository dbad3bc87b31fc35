import { browserLocalPersistence, type Persistence } from 'firebase/auth';

export const keptLogin: Persistence = browserLocalPersistence;
