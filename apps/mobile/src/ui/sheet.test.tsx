import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from './button';
import { askConfirmation } from './confirm';
import { OverlayHost } from './overlay-host';
import { Sheet } from './sheet';

function buildTree(isSheetVisible: boolean, onAnswer: (isConfirmed: boolean) => void) {
  return (
    <>
      <View testID="sheet">
        <Sheet visible={isSheetVisible} title="Options" onClose={jest.fn()}>
          <Button
            label="Remove"
            onPress={() => void askConfirmation({ title: 'Remove it?' }).then(onAnswer)}
          />
        </Sheet>
      </View>
      <OverlayHost />
    </>
  );
}

test('a dialog opened from a sheet is nested in that sheet, as iOS requires', async () => {
  const onAnswer = jest.fn();
  await render(buildTree(false, onAnswer));
  await screen.rerender(buildTree(true, onAnswer));

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));
  await userEvent.press(within(screen.getByTestId('sheet')).getByRole('button', { name: 'OK' }));

  expect(onAnswer).toHaveBeenCalledWith(true);
});
