import { fromKysely } from 'pg-boss';
import type { z } from 'zod';
import type { Context } from '../context.ts';

export interface JobHandler {
  name: string;
  handle: (context: Context, data: unknown) => Promise<void>;
}

/** Asks "what is due?" by the context's clock, so it catches up after downtime and is safe to run twice. */
export interface RecurringJob {
  name: string;
  /** In Seoul time. */
  cron: string;
  run: (context: Context) => Promise<void>;
}

interface JobOptions<Payload> {
  name: string;
  schema: z.ZodType<Payload>;
  /** Retried with backoff when it throws or its process dies, so it must be safe to run twice. */
  run: (context: Context, payload: Payload) => Promise<void>;
}

/** Follow-up work. Enqueued inside a transaction, it is stored together with its cause or not at all. */
export function defineJob<Payload extends object>({ name, schema, run }: JobOptions<Payload>) {
  return {
    name,
    handle: (context: Context, data: unknown) => run(context, schema.parse(data)),
    async enqueue(context: Context, payload: Payload): Promise<void> {
      await context.boss.send(name, payload, { db: fromKysely(context.db) });
    },
  };
}
