import { escape } from 'node:querystring';
import { mapValues } from 'es-toolkit';
import type { TestServer } from '../testing/test-server.ts';
import type { Operation } from '../testing/operations.ts';

export interface OperationInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A string is sent as it is, for bodies that JSON.stringify cannot produce. */
  body?: unknown;
  headers?: Record<string, string>;
}

function serializeValue(value: unknown): string {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

export function callOperation(
  server: TestServer,
  { method, path }: Pick<Operation, 'method' | 'path'>,
  caller: { token: string } | undefined,
  { params = {}, query = {}, body, headers }: OperationInput,
) {
  const url = path.replaceAll(/\{(\w+)\}/g, (_match, name: string) => escape(serializeValue(params[name])));
  return server.request(method, url, {
    as: caller,
    query: mapValues(query, serializeValue),
    headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
    body: body === undefined ? undefined : serializeValue(body),
  });
}
