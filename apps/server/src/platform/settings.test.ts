import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { parseProductionSettings, productionSettingsSchema } from './settings.ts';

const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://mall@localhost/mall',
  PUBLIC_URL: 'https://shop.example.com/',
  SECRET_KEY: 'x'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/onshop',
  SMTP_URL: 'smtps://mall:secret@mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
  SOLAPI_API_KEY: 'api-key',
  SOLAPI_API_SECRET: 'api-secret',
  SMS_FROM: '15880000',
  MALL_COMPANY_NAME: '(주)온샵',
  MALL_REPRESENTATIVE: '홍길동',
  MALL_REGISTRATION_NUMBER: '000-00-00000',
  MALL_MAIL_ORDER_NUMBER: '제0000-서울예시-0000호',
  MALL_ADDRESS: '서울특별시 예시구 예시로 1',
  MALL_EMAIL: 'help@example.com',
  MALL_PHONE: '1588-0000',
};

test('by default the server listens on loopback and trusts no proxy or other origin', () => {
  expect(parseProductionSettings(REQUIRED_ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: [],
    EXTRA_ORIGINS: [],
  });
});

test('PUBLIC_URL is reduced to its origin', () => {
  expect(parseProductionSettings(REQUIRED_ENVIRONMENT).PUBLIC_URL).toBe('https://shop.example.com');
});

test.each(Object.keys(REQUIRED_ENVIRONMENT))('%s has no default', (name) => {
  expect(() => parseProductionSettings({})).toThrow(`${name}: is required`);
});

test.each([
  ['SECRET_KEY', 'too short'],
  ['DATABASE_URL', 'mysql://localhost/mall'],
  ['PUBLIC_URL', 'shop.example.com'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['PORT', '70000'],
  ['MALL_PHONE', 'call us'],
  ['MALL_ADDRESS', ' '],
])('%s=%j is refused by name', (name, value) => {
  expect(() => parseProductionSettings({ ...REQUIRED_ENVIRONMENT, [name]: value })).toThrow(`${name}:`);
});

test('the table in docs/operations.md lists exactly the settings that exist', async () => {
  const page = await readFile(new URL('../../../../docs/operations.md', import.meta.url), 'utf8');
  const firstCells = page.match(/^\|[^|]+/gm).join('');

  expect(new Set(firstCells.match(/(?<=`)[A-Z_]+(?=`)/g))).toEqual(
    new Set(Object.keys(productionSettingsSchema.shape)),
  );
});
