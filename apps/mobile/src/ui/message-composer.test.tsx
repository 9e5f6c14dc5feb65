import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { MessageComposer } from './message-composer';

async function submitText(text: string, onSend: () => unknown) {
  await render(<MessageComposer label="Message" characterLimit={5} onSend={onSend} />);
  await userEvent.type(screen.getByLabelText('Message'), text, { submitEditing: true });
}

test('Enter sends the trimmed text once and empties the field', async () => {
  const onSend = jest.fn();
  await submitText(' 안녕 ', onSend);
  expect(onSend.mock.calls).toEqual([['안녕']]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('text over the limit is kept whole and not sent', async () => {
  const onSend = jest.fn();
  await submitText('안녕하십니까', onSend);
  expect(onSend).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('안녕하십니까');
});

test('text returns to the field when sending fails', async () => {
  await submitText('안녕', () => Promise.reject(new Error('Refused')));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('안녕');
});
