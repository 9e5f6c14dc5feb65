import { expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { ApiError } from '../../platform/api';
import { RecordForm } from './record-form';
import { ConsoleContext, type ConsoleState } from './use-console';

const Stack = createNativeStackNavigator();
const consoleState: ConsoleState = {
  sections: [],
  sectionTitle: 'Sellers',
  isWide: false,
  recordId: '1',
  initialSearch: '',
  openSection: jest.fn(),
  openRecord: jest.fn(),
  closeRecord: jest.fn(),
  blockNavigation: () => jest.fn(),
};

interface Seller {
  name: string;
  city: string;
  version: number;
}

let storedSeller: Seller;

function updateSeller(body: Omit<Seller, 'version'>, { version }: Seller) {
  if (version !== storedSeller.version)
    throw new ApiError({ code: 'versionConflict', message: 'Stale version' });
  storedSeller = { ...body, version: version + 1 };
  return Promise.resolve();
}

function SellerForm() {
  return (
    <ConsoleContext value={consoleState}>
      <RecordForm
        id="1"
        queryKey={['sellers']}
        load={() => Promise.resolve(storedSeller)}
        schema={z.object({ name: z.string(), city: z.string() })}
        toValues={(seller) => ({ name: seller?.name ?? '', city: seller?.city ?? '' })}
        getTitle={() => 'Seller'}
        fields={[
          { name: 'name', type: 'text', label: 'Name' },
          { name: 'city', type: 'text', label: 'City' },
        ]}
        update={updateSeller}
      />
    </ConsoleContext>
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

/** Changes the name to "Local" and saves, after another editor has saved `remoteChanges`. */
async function causeConflict(remoteChanges: Partial<Seller>) {
  storedSeller = { name: 'Original', city: 'Seoul', version: 1 };
  await render(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Console" component={SellerForm} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Local');
  storedSeller = { ...storedSeller, ...remoteChanges, version: 2 };
  await pressButton('Save');
  await screen.findByText(/Someone else changed this first/);
}

test('edits to different fields are both kept', async () => {
  await causeConflict({ city: 'Busan' });
  await pressButton('Save');
  await waitFor(() => expect(storedSeller).toEqual({ name: 'Local', city: 'Busan', version: 3 }));
});

test('when both edit one field, the second editor sees both values', async () => {
  await causeConflict({ name: 'Remote' });
  expect(screen.getByText('Remote')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Local');
});

test('the second editor can take the other value', async () => {
  await causeConflict({ name: 'Remote' });
  await pressButton('Use their value');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Remote');
});

test('a conflict outside the fields of the form can be saved again', async () => {
  await causeConflict({});
  await pressButton('Save');
  await waitFor(() => expect(storedSeller).toEqual({ name: 'Local', city: 'Seoul', version: 3 }));
});
