import type { Topic, TopicEvent } from '@mall/core/contract/socket';
import { useEffect, useEffectEvent } from 'react';
import { subscribeToTopic, useSubscribedTopics, type TopicListener } from './subscriptions';

/** Listens to `topic` while mounted; null listens to nothing. `isSubscribed` is false while disconnected. */
export function useTopic<Event extends TopicEvent>(topic: Topic | null, listener: TopicListener<Event>) {
  const getListener = useEffectEvent((): TopicListener => listener);

  useEffect(() => {
    if (topic === null) return;
    return subscribeToTopic(topic, {
      onEvents: (events) => getListener().onEvents(events),
      onSubscribed: () => getListener().onSubscribed?.(),
      onRefused: (code) => getListener().onRefused?.(code),
    });
  }, [topic]);

  const isSubscribed = useSubscribedTopics(({ topics }) => topic !== null && topics.includes(topic));
  return { isSubscribed };
}
