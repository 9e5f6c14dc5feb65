export interface OutboxEntry {
  /** The idempotency key. It is stored with the entry, so a repeat after a restart is still the same message. */
  key: string;
  /** Why the server refused it. Such an entry waits for its sender to resend or discard it. */
  refusal: string | null;
}

interface OutboxOptions<Entry> {
  readEntries: () => Entry[];
  writeEntries: (entries: Entry[]) => void;
  sendEntry: (entry: Entry) => Promise<void>;
  /** Returns null where the same request may succeed later. */
  getRefusal: (error: unknown) => string | null;
}

/** Sends entries one at a time, in order. An entry leaves the queue only once the server has acknowledged it. */
export function createOutbox<Entry extends OutboxEntry>({
  readEntries,
  writeEntries,
  sendEntry,
  getRefusal,
}: OutboxOptions<Entry>) {
  let isFlushing = false;

  function findNextEntry() {
    return readEntries().find((entry) => entry.refusal === null);
  }

  function setRefusal(key: string, refusal: string | null) {
    writeEntries(readEntries().map((entry) => (entry.key === key ? { ...entry, refusal } : entry)));
  }

  function removeEntry(key: string) {
    writeEntries(readEntries().filter((entry) => entry.key !== key));
  }

  /** Stops at the first entry whose outcome is unknown, so that no later entry overtakes it. Never rejects. */
  async function flushEntries(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        await sendEntry(entry);
        removeEntry(entry.key);
      } catch (error) {
        const refusal = getRefusal(error);
        if (refusal === null) break;
        setRefusal(entry.key, refusal);
      }
    }
    isFlushing = false;
  }

  function enqueueEntry(entry: Entry): Promise<void> {
    writeEntries([...readEntries(), entry]);
    return flushEntries();
  }

  function resendEntry(key: string): Promise<void> {
    setRefusal(key, null);
    return flushEntries();
  }

  return { enqueueEntry, flushEntries, resendEntry, removeEntry };
}
