/** What goes wrong in a busy hour, handled in Arabic on a small phone by a staff member. */
import * as api from '@jaras/api-client';
import { randomUUID } from 'node:crypto';

import {
  addProduct,
  createCustomer,
  createOwner,
  createStaff,
  submitOrder,
} from '../support/actors';
import { clickButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { acceptOrderByApi } from '../support/orders';

test.use({ language: 'ar', viewport: { width: 360, height: 740 } });

async function createStaffedOrder(qty = 1) {
  const [owner, customer] = await Promise.all([createOwner(), createCustomer('نورة')]);
  const staff = await createStaff(owner, ['orders', 'products', 'reviews']);
  const product = await addProduct(owner, { name: 'شاورما', trackStock: true, stockQty: 5 });
  const order = await submitOrder(customer, owner, { items: [{ productId: product.id, qty }] });
  return { staff, customer, product, order };
}

test('an order that exceeds the stock is reduced and accepted', async ({ openApp }) => {
  const { staff, product, order } = await createStaffedOrder(3);
  await api.updateProduct(product.id, { stockQty: 2 }, staff.request);
  const page = await openApp(staff);

  await clickButton(page, 'قبول');
  await clickButton(page, 'إنقاص إلى 2');
  await expect(page.getByText('المخزون يكفي الطلب الآن')).toBeVisible();
  await clickButton(page, 'قبول');

  await expect(page.getByRole('tab', { name: 'قيد التحضير (1)' })).toBeVisible();
  expect(await api.getOrder(order.id, staff.request)).toMatchObject({
    itemCount: 2,
    total: '50.00',
  });
});

test('a sold-out last item rejects its order and stops selling', async ({ openApp }) => {
  const { staff, product, order } = await createStaffedOrder();
  const page = await openApp(staff, `/orders/${order.id}`);

  await clickButton(page, 'إنقاص أو حذف شاورما');
  await page.getByRole('radio', { name: 'غير متاح لبقية اليوم' }).click();
  await clickButton(page, 'رفض الطلب');

  await expect(page.getByText('تم الرفض بواسطة')).toBeVisible();
  await expect
    .poll(() => api.getProduct(product.id, staff.request))
    .toMatchObject({ available: false, unavailableUntil: expect.any(String) });
});

test('a double tap on +5 reaches the customer as 5 minutes', async ({ openApp }) => {
  const { staff, customer, order } = await createStaffedOrder();
  const acceptedOrder = await acceptOrderByApi(staff, order.id);
  const page = await openApp(staff);
  await openTab(page, 'قيد التحضير (1)');

  await page.getByRole('button', { name: 'إضافة 5 دقائق' }).dblclick();

  await expect(page.getByRole('status')).toContainText('الموعد');
  const { readyBy } = await api.getCustomerOrder(order.id, customer.request);
  expect(Date.parse(readyBy!) - Date.parse(acceptedOrder.readyBy!)).toBe(5 * 60_000);
});

test("a customer's question is answered from the card in three taps", async ({ openApp }) => {
  const { staff, customer, order } = await createStaffedOrder();
  const question = { clientId: randomUUID(), text: 'هل وصلكم طلبي؟' };
  await api.sendCustomerMessage(order.id, question, customer.request);
  const page = await openApp(staff);

  await clickButton(page, 'رسائل جديدة');
  await clickButton(page, 'وصلنا طلبك');
  await page.getByRole('button', { name: 'إرسال', exact: true }).click();

  await expect
    .poll(async () => (await api.listCustomerMessages(order.id, {}, customer.request)).items)
    .toContainEqual(expect.objectContaining({ text: 'وصلنا طلبك' }));
});

test('an order is found by a name typed without teh marbuta', async ({ openApp }) => {
  const { staff } = await createStaffedOrder();
  await submitOrder(await createCustomer('خالد'), staff);
  const page = await openApp(staff, '/orders/search');
  const cards = page.getByRole('button', { name: 'استلام' });
  await expect(cards).toHaveCount(2);

  await page.getByRole('textbox').fill('نوره');

  await expect(cards).toHaveText([/نورة/]);
});
