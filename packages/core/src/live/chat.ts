export const MAX_LIVE_MESSAGE_LENGTH = 200;
export const MAX_KEPT_MESSAGES = 200;

/** The newest messages of both lists, each once and oldest first. */
export function mergeMessages<Message extends { sequence: number }>(first: Message[], second: Message[]) {
  const messagesBySequence = new Map([...first, ...second].map((message) => [message.sequence, message]));
  return [...messagesBySequence.values()]
    .sort((left, right) => left.sequence - right.sequence)
    .slice(-MAX_KEPT_MESSAGES);
}
