import type { Topic, TopicEvent } from '@mall/core/contract/socket';
import { z } from 'zod';
import type { Channel } from '../cluster/bus.ts';
import type { Context, TransactionContext } from '../context.ts';

export const sequenceChannel = {
  name: 'topic-sequence',
  schema: z.object({ topic: z.string(), sequence: z.int() }),
};

export const transientEventChannel: Channel<{ topic: string; event: TopicEvent }> = {
  name: 'topic-event',
  schema: z.object({ topic: z.string(), event: z.looseObject({ type: z.string() }) }),
};

export const catchUpChannel = { name: 'topic-catch-up', schema: z.null() };

/**
 * Returns the number to store the topic's next message under, and announces it after the commit.
 * The counter stays locked until then, so messages become visible in sequence order and "after N" skips none.
 */
export async function reserveSequence(tx: TransactionContext, topic: Topic): Promise<number> {
  const { lastSequence: sequence } = await tx.db
    .insertInto('topicSequences')
    .values({ topic, lastSequence: 1 })
    .onConflict((conflict) =>
      conflict
        .column('topic')
        .doUpdateSet((eb) => ({ lastSequence: eb('topicSequences.lastSequence', '+', 1) })),
    )
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
  tx.afterCommit(() => {
    tx.bus.publish(sequenceChannel, { topic, sequence });
  });
  return sequence;
}

/** Sends an event that is not stored, such as typing, to whoever is subscribed now. */
export function publishTransientEvent(context: Context, topic: Topic, event: TopicEvent): void {
  context.afterCommit(() => {
    context.bus.publish(transientEventChannel, { topic, event });
  });
}

/** After a bulk write to topic_sequences: one announcement makes every process check its own rooms. */
export function announceBulkSequences(context: Context): void {
  context.afterCommit(() => {
    context.bus.publish(catchUpChannel, null);
  });
}
