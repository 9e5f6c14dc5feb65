import { chunk } from 'es-toolkit';
import type { Context } from '../../platform/context.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { listAttemptsDueForLookup, type Attempt } from '../payments/attempts.ts';
import { lookUpOutcome } from '../payments/gateway-calls.ts';
import { settleAttempt } from './settle-attempt.ts';

const MAX_ATTEMPTS_PER_RUN = 10_000;
const LOOKUP_CONCURRENCY = 8;

async function resolveAttempt(context: Context, attempt: Attempt): Promise<void> {
  try {
    await settleAttempt(context, attempt, await lookUpOutcome(context, attempt));
  } catch (error) {
    // The attempt stays due, and must not keep the ones after it from being resolved.
    context.logger.error({ err: error, attemptId: attempt.id }, 'Settling an attempt failed');
  }
}

/** Finishes the payments that nobody confirmed: the app or a server died, a reply was lost, or the shopper left. */
export const resolveAttemptsJob: RecurringJob = {
  name: 'resolve-payment-attempts',
  cron: '* * * * *',
  async run(context) {
    const attempts = await listAttemptsDueForLookup(context, MAX_ATTEMPTS_PER_RUN);
    for (const batch of chunk(attempts, LOOKUP_CONCURRENCY)) {
      await Promise.all(batch.map((attempt) => resolveAttempt(context, attempt)));
    }
  },
};
