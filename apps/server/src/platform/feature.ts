import type { Context } from './context.ts';
import type { Api } from './http/api.ts';
import type { JobHandler, RecurringJob } from './jobs/define-job.ts';
import type { TopicHandler } from './realtime/topic-handler.ts';

/** Everything that one feature plugs into the server. */
export interface Feature {
  routes?: ((api: Api, context: Context) => void)[];
  jobs?: JobHandler[];
  recurringJobs?: RecurringJob[];
  topics?: TopicHandler[];
  /** Runs in every process, after the migrations and before the first request. */
  onStart?: (context: Context) => Promise<void> | void;
}
