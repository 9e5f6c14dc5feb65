import os from 'node:os';
import { afterEach, expect, test, vi } from 'vitest';
import { readDevOptions } from './dev-options.ts';

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

const loopback = { family: 'IPv4', internal: true, address: '127.0.0.1' };
const wifi = { family: 'IPv4', internal: false, address: '192.0.2.7' };

test.each(['localhost/mall', 'mysql://localhost/mall', 'postgres://localhost'])(
  'DATABASE_URL=%s is answered with the expected form',
  (DATABASE_URL) => {
    expect(() => readDevOptions({ DATABASE_URL }, false)).toThrow(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST/DATABASE.',
    );
  },
);

test.each(['postgres://localhost/mall', 'postgres:///mall'])(
  'DATABASE_URL=%s logs in as the system user',
  (DATABASE_URL) => {
    vi.stubEnv('PGUSER', undefined);

    const url = new URL(readDevOptions({ DATABASE_URL }, false).serverEnvironment.DATABASE_URL);

    expect(decodeURIComponent(url.username)).toBe(os.userInfo().username);
  },
);

test('a complete DATABASE_URL is unchanged', () => {
  const DATABASE_URL = 'postgres://ann:secret@db.example.com:6432/mall';

  expect(readDevOptions({ DATABASE_URL }, false).serverEnvironment).toMatchObject({ DATABASE_URL });
});

test.each(['http', '0', '80.5', '70000'])('APP_PORT=%s is answered with the valid range', (APP_PORT) => {
  expect(() => readDevOptions({ APP_PORT }, false)).toThrow(
    'APP_PORT must be a port number from 1 to 65535.',
  );
});

test('with --lan, links in messages use the address that a phone can reach', () => {
  vi.spyOn(os, 'networkInterfaces').mockReturnValue({ lo: [loopback], wlan0: [wifi] });

  expect(readDevOptions({}, true).serverEnvironment.PUBLIC_URL).toBe('http://192.0.2.7:8081');
});

test('--lan without a network says so', () => {
  vi.spyOn(os, 'networkInterfaces').mockReturnValue({ lo: [loopback] });

  expect(() => readDevOptions({}, true)).toThrow('This machine has no network address');
});
