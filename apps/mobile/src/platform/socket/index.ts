export { sendSignal } from './subscriptions';
export { useTopic } from './use-topic';
