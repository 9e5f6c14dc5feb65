import { expect, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { setPreferences } from '../preferences';
import { defineStrings } from './define-strings';
import { StringsProvider } from './strings-provider';

const useStrings = defineStrings('test', {
  ko: { greeting: '{{name}}님', cart: { itemCount: '상품 {{count}}개' } },
  en: { greeting: 'Hi {{name}}', cart: { itemCount: '{{count}} items', itemCount_one: 'One item' } },
});

test('English uses the singular form only for a count of 1', () => {
  setPreferences({ language: 'en' });
  expect([1, 2].map((count) => useStrings.translate('cart.itemCount', { count }))).toEqual([
    'One item',
    '2 items',
  ]);
});

test('an interpolated value stays plain text', () => {
  setPreferences({ language: 'en' });
  const name = '<b>&$t(greeting){{name}}$&';
  expect(useStrings.translate('greeting', { name })).toBe(`Hi ${name}`);
});

test('a hook translates one key afresh for each set of values', async () => {
  setPreferences({ language: 'en' });
  const { result } = await renderHook(useStrings, { wrapper: StringsProvider });
  const greetings = ['Kim', 'Lee', 'Kim'].map((name) => result.current('greeting', { name }));
  expect(greetings).toEqual(['Hi Kim', 'Hi Lee', 'Hi Kim']);
});

test('a mounted component follows the language preference', async () => {
  setPreferences({ language: 'en' });
  const { result } = await renderHook(() => useStrings()('cart.itemCount', { count: 1 }), {
    wrapper: StringsProvider,
  });
  await act(() => setPreferences({ language: 'ko' }));
  expect(result.current).toBe('상품 1개');
});
