import { discardScanCall } from '@hemline/domain';
import { callable, RUNTIMES } from '../platform';
import { eraseScan } from './lifetime';

export const discardScan = callable(
  discardScanCall,
  RUNTIMES.light,
  async ({ scanId }, { profile }) => {
    await eraseScan({ id: scanId, profileId: profile.id });
    return null;
  },
);
