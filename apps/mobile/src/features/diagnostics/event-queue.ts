import type { DiagnosticEvent } from '@mall/core/contract/diagnostics';
import { DEVICE_MODEL_PATTERN, MAX_BATCH_SIZE, VERSION_PATTERN } from '@mall/core/diagnostics/allowed-values';
import { onlineManager } from '@tanstack/react-query';
import { api, isTransientError } from '../../platform/api';
import { getDeviceServices } from '../../platform/device';
import { storage } from '../../platform/storage';

const STORAGE_KEY = 'unsent-errors';
const MAX_QUEUED_PER_TYPE = MAX_BATCH_SIZE / 2;

interface StoredErrors {
  appVersion: string;
  errors: DiagnosticEvent[];
}

const queuedEvents: DiagnosticEvent[] = [];
let isSending = false;

function keepIfMatches(value: string | null, pattern: RegExp): string | null {
  return value !== null && pattern.test(value) ? value : null;
}

function describeDevice() {
  const { platform, appVersion, osVersion, model } = getDeviceServices().deviceInfo;
  return {
    platform,
    appVersion: keepIfMatches(appVersion, VERSION_PATTERN) ?? '0',
    osVersion: keepIfMatches(osVersion, VERSION_PATTERN),
    model: keepIfMatches(model, DEVICE_MODEL_PATTERN),
  };
}

async function storeErrors(): Promise<void> {
  const errors = queuedEvents.filter((event) => event.type === 'error');
  const stored: StoredErrors = { appVersion: describeDevice().appVersion, errors };
  try {
    if (errors.length === 0) await storage.removeItem(STORAGE_KEY);
    else await storage.setItem(STORAGE_KEY, JSON.stringify(stored));
  } catch {
    // Reporting a failed write would cause another. The errors are still queued in memory.
  }
}

/** Queues what the last run could not send, such as its crash. Another version's stack positions would mislead. */
export async function restoreErrors(): Promise<void> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) return;
  const { appVersion, errors } = JSON.parse(json) as StoredErrors;
  if (appVersion === describeDevice().appVersion) await Promise.all(errors.map(queueEvent));
}

/** Resolves once an error is stored on the device. Drops the event if the queue is full. */
export async function queueEvent(event: DiagnosticEvent): Promise<void> {
  if (queuedEvents.filter(({ type }) => type === event.type).length >= MAX_QUEUED_PER_TYPE) return;
  queuedEvents.push(event);
  if (event.type === 'error') await storeErrors();
}

export async function sendQueuedEvents(): Promise<void> {
  if (isSending || queuedEvents.length === 0 || !onlineManager.isOnline()) return;
  const events = [...queuedEvents];
  isSending = true;
  try {
    await api.post('/api/diagnostics', { body: { ...describeDevice(), events }, keepalive: true });
  } catch (error) {
    // A batch that the server refused is dropped, since it would be refused again.
    if (isTransientError(error)) return;
  } finally {
    isSending = false;
  }
  queuedEvents.splice(0, events.length);
  await storeErrors();
}
