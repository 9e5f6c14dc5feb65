import { deliverySignalSchema } from '@mall/core/contract/notifications';
import type { TopicHandler } from '../../platform/realtime/topic-handler.ts';
import { recordDelivery } from './device-tokens.ts';
import { listNotificationsAfter } from './inbox.ts';

export const userTopic: TopicHandler = {
  kind: 'user',
  canJoin: (_context, viewer, userId) => viewer?.id === userId,
  readEventsAfter: listNotificationsAfter,
  onSignal(context, viewer, _userId, signal) {
    const delivery = deliverySignalSchema.safeParse(signal).data;
    if (!viewer || !delivery) return;
    recordDelivery(context, viewer, delivery).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Could not record a delivery; the next acknowledgement covers it');
    });
  },
};
