import { adapters as release } from '../../../app/adapters';

export const adapters: typeof release = {
  ...release,
};
