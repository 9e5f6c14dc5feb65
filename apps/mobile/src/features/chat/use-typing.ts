import type { ChatSide, ThreadEvent, ThreadSignal } from '@mall/core/contract/chat';
import type { Topic } from '@mall/core/contract/socket';
import { useEffect, useRef, useState } from 'react';
import { sendSignal, useTopic } from '../../platform/socket';

const SIGNAL_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

export function useTyping(topic: Topic | null, side: ChatSide) {
  // Counted, so that each signal restarts the timeout.
  const [signalCount, setSignalCount] = useState(0);
  const lastSignalTimeRef = useRef(0);

  useTopic<ThreadEvent>(topic, {
    onEvents(events) {
      for (const event of events) {
        if (event.type === 'typing' && event.side !== side) setSignalCount((count) => count + 1);
        if (event.type !== 'newMessage') continue;
        if (event.message.kind === side) lastSignalTimeRef.current = 0;
        else setSignalCount(0);
      }
    },
  });

  useEffect(() => {
    if (signalCount === 0) return;
    const timer = setTimeout(() => setSignalCount(0), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [signalCount]);

  function reportTyping() {
    if (!topic || Date.now() - lastSignalTimeRef.current < SIGNAL_INTERVAL_MS) return;
    lastSignalTimeRef.current = Date.now();
    sendSignal(topic, { type: 'typing' } satisfies ThreadSignal);
  }

  return { isOtherSideTyping: signalCount > 0, reportTyping };
}
