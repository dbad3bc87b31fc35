import { problemReports, reportProblemCall } from '@hemline/domain';
import * as logger from 'firebase-functions/logger';
import { callable, limitRate, requireProfile, RUNTIMES, table, transact } from '../platform';

export const reportProblem = callable(
  reportProblemCall,
  RUNTIMES.light,
  async ({ requestId, ...report }, { profile: { id: profileId } }) => {
    await limitRate(profileId, 'problemReport');
    const id = `${profileId}_${requestId}`;
    await transact(async transaction => {
      await requireProfile(profileId, transaction);
      const stored = { ...report, id, profileId, createdAt: Date.now() };
      transaction.set(table(problemReports).doc(id), stored);
    });
    // Logs outlive an account, so this names neither the sender nor their words.
    logger.warn('A problem was reported.', report.device);
    return null;
  },
);
