import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import type { Context } from '@mall/server/platform/context';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

async function createPanAndLid(context: Context, panPrice: number, lidPrice: number) {
  const pan = await createProduct(context, { title: 'Pan', salePrice: panPrice });
  const lid = await createProduct(context, { title: 'Lid', salePrice: lidPrice, sellerId: pan.sellerId });
  return [{ productId: pan.id }, { productId: lid.id }];
}

test('a member sees the refund before cancelling part of an order', async ({ page, server }) => {
  const member = await createUser(server.context);
  const order = await createOrder(
    server.context,
    member,
    await createPanAndLid(server.context, 25_000, 10_000),
  );
  await signIn(page, member);
  await page.goto(`/orders/${order.id}`);

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('checkbox', { name: 'Lid' }).click();
  await expect(page.getByText('Free shipping deducted')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Cancel items · 7,000 won back' }).click();

  await expect(page.getByRole('heading', { name: 'Cancellation complete' })).toBeVisible();
  await expectAccessible(page);
  await server.runQueuedJobs();
  expect(await server.gateway.listCharges()).toMatchObject([{ amountWon: 35_000, refundedWon: 7000 }]);
});

test('a line that cannot be cancelled alone offers to cancel the rest too', async ({ page, server }) => {
  const member = await createUser(server.context);
  await createHeldCoupon(server.context, member.id, { appliesTo: 'cart', value: 10_000, minOrder: 50_000 });
  const order = await createOrder(
    server.context,
    member,
    await createPanAndLid(server.context, 45_000, 5000),
  );
  await signIn(page, member);
  await page.goto(`/orders/${order.id}/cancel`);

  await page.getByRole('checkbox', { name: 'Lid' }).click();
  await expect(page.getByText('exceeds this refund by 5,000 won')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel items' })).toBeDisabled();
  await page.getByRole('button', { name: 'Select the rest too' }).click();
  await page.getByRole('button', { name: 'Cancel items · 40,000 won back' }).click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('staff ship an order, the member returns it, and staff refund it', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const member = await createUser(server.context);
  const product = await createProduct(server.context, { title: 'Kettle' });
  const order = await createOrder(server.context, member, [{ productId: product.id }]);
  const staffPage = await openSecondBrowser({ viewport: { width: 1280, height: 800 } });
  await signIn(staffPage, await createUser(server.context, { role: 'merchandiser' }));
  const getStaffButton = (name: string) => staffPage.getByRole('button', { name, exact: true });
  const confirmAction = (name: string) =>
    staffPage.getByRole('dialog').getByRole('button', { name, exact: true }).click();

  await staffPage.goto('/staff/shipments');
  await staffPage.getByText('Kettle').click();
  await getStaffButton('Start preparing').click();
  await confirmAction('OK');
  await getStaffButton('Ship').click();
  await staffPage.getByRole('button', { name: 'Carrier' }).click();
  await staffPage.getByRole('radio', { name: 'Hanjin' }).click();
  await staffPage.getByRole('textbox', { name: order.number }).fill('6123-4567-8901');
  await confirmAction('Ship');
  await getStaffButton('Mark delivered').click();
  await confirmAction('OK');
  await expect(staffPage.getByRole('heading', { name: 'Delivered', exact: true })).toBeVisible();

  await signIn(page, member);
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByText('612345678901')).toBeVisible();
  await page.getByRole('button', { name: 'Return or exchange' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Too large for my kitchen');
  await page.getByRole('button', { name: 'Request return · 47,000 won back' }).click();
  await expect(page.getByRole('heading', { name: 'Return requested' })).toBeVisible();

  await staffPage.goto('/staff/returns');
  await staffPage.getByText('Kettle').click();
  await getStaffButton('Mark received').click();
  await confirmAction('OK');
  await getStaffButton('Refund').click();
  await confirmAction('Refund');
  await expect(page.getByRole('heading', { name: 'Return complete' })).toBeVisible();
});

test("the console shows the selected shipment before the order's others", async ({ page, server }) => {
  const { context } = server;
  const pan = await createProduct(context, { title: 'Pan' });
  const lid = await createProduct(context, { title: 'Lid' });
  const order = await createOrder(context, await createUser(context), [
    { productId: pan.id },
    { productId: lid.id },
  ]);
  const secondShipment = order.shipments[1];
  await signIn(page, await createUser(context, { role: 'merchandiser' }));

  await page.goto(`/staff/shipments/${secondShipment.id}`);

  const lineTitles = page.getByText(/^(Pan|Lid)$/).filter({ visible: true });
  await expect(lineTitles).toHaveText([secondShipment.lines[0].title, order.shipments[0].lines[0].title]);
});
