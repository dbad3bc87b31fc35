import { adapters as release } from '../../../app/adapters';
import { localBilling } from './billing';
import { immediatePush } from './push';

export const adapters: typeof release = {
  ...release,
  billing: localBilling,
  push: immediatePush,
};
