import { expect, jest, test } from '@jest/globals';
import { createTextSchema, wonSchema } from '@mall/core/contract/fields';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { ApiError, getErrorMessage } from '../../platform/api';
import { useForm } from './use-form';

const schema = z.object({ name: createTextSchema(5), priceWon: wonSchema });

async function submitForm(changes: object, options = {}) {
  const { result } = await renderHook(() =>
    useForm({ schema, initialValues: { name: '사과', priceWon: 1000 }, onSubmit: jest.fn(), ...options }),
  );
  await act(() => result.current.setValues(changes));
  await act(() => result.current.submit());
  return result;
}

test.each([
  ['name', '  ', 'This is required'],
  ['name', '여섯글자이름', 'Enter at most 5 characters'],
  ['priceWon', null, 'This is required'],
  ['priceWon', NaN, 'Enter a number'],
  ['priceWon', 1.5, 'Enter a whole number'],
  ['priceWon', -1, 'Must be 0 or more'],
] as const)('%s of %p is refused with %p', async (name, value, expectedMessage) => {
  const onSubmit = jest.fn();
  const form = await submitForm({ [name]: value }, { onSubmit });
  expect(form.current.field(name).error).toBe(expectedMessage);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('onSubmit receives the parsed values', async () => {
  const onSubmit = jest.fn();
  await submitForm({ name: ' 배 ' }, { onSubmit });
  expect(onSubmit.mock.calls[0]?.[0]).toEqual({ name: '배', priceWon: 1000 });
});

test('a successful submit leaves no unsaved changes', async () => {
  const form = await submitForm({ name: '배' });
  expect(form.current.hasUnsavedChanges).toBe(false);
});

test('a failed submit shows its reason and keeps the changes', async () => {
  const error = new ApiError({ code: 'networkError', message: 'No reply' });
  const form = await submitForm({ name: '배' }, { onSubmit: () => Promise.reject(error) });
  expect(form.current).toMatchObject({
    error: getErrorMessage(error),
    hasUnsavedChanges: true,
    values: { name: '배' },
  });
});

test('a server field error is shown until that field changes', async () => {
  const error = new ApiError({
    code: 'invalidInput',
    message: 'Invalid body',
    fieldErrors: [{ path: 'name', message: 'Reserved' }],
  });
  const form = await submitForm(
    {},
    { messages: { name: 'Choose another name' }, onSubmit: () => Promise.reject(error) },
  );
  expect(form.current.field('name').error).toBe('Choose another name');

  await act(() => form.current.field('name').onChange('배'));
  expect(form.current.field('name').error).toBeUndefined();
});
