/** @jest-environment ./mobile/testing/shopEnvironment.mjs */
import { screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { installApp, onScreen, open, press, type } from '../testing/app';

const { onboardingRoutes, stackRoutes, tabRoutes } = require('../navigation/routes');
const { navigationRef } = require('../navigation/open');
const { TABS } = require('./staff/sections');

const namesOf = (routes) => routes.map(({ name }) => name);
const isStaffs = (name) => name.startsWith('Staff');
const signedIn = namesOf([...tabRoutes, ...stackRoutes]);

let shopper, paramsOf;

beforeAll(async () => {
  const records = await arrange.newRecords(shop);
  const { product, delivered, placed, request, ticket } = records;
  shopper = records.shopper;
  await shopper.put(`/cart/items/${product.id}`, { qty: 2 });
  const [entry] = (await shopper.get('/points?type=order')).items;
  const [address] = (await shopper.get('/addresses')).items;
  paramsOf = {
    Product: [{ id: product.id }],
    Address: [{}, { id: address.id }],
    Order: [{ id: placed.id }, { id: delivered.id }],
    Return: [{ orderId: delivered.id }],
    Review: [{ orderId: delivered.id, productId: product.id }],
    Receipt: [{ id: entry.id }],
    Ticket: [{ id: ticket.id }],
    PayAgain: [{ id: placed.id }],
    Invoice: [{ id: delivered.id }],
    Page: [{ slug: 'terms' }],
    Staff: Object.keys(TABS).map((tab) => ({ tab })),
    StaffOrder: [{ id: placed.id }],
    StaffReturn: [{ id: request.id }],
    StaffTicket: [{ id: ticket.id }],
    StaffProduct: [{ id: product.id }, { id: 'new' }],
    StaffShopper: [{ id: shopper.user.id }],
    StaffReceipt: [{ id: shopper.user.id, entryId: entry.id }],
  };
});

async function visit(names) {
  for (const name of names) {
    for (const params of paramsOf[name] ?? [undefined]) {
      await open(name, params);
      const failures = screen.queryAllByText(t('common.loadFailed')).length;
      expect({ name, failures }).toEqual({ name, failures: 0 });
      if (navigationRef.canGoBack()) navigationRef.goBack();
      await onScreen('Home');
    }
  }
}

test('each screen of Onboarding opens', async () => {
  expect(namesOf(onboardingRoutes)).toEqual(['Intro', 'SignIn', 'SignInCode']);
  await installApp();
  await press('onboarding.start');
  await onScreen('SignIn');
  await type('onboarding.signIn.phone', '050 765 4321');
  await press('onboarding.signIn.send');
  await onScreen('SignInCode');
});

test('each of a busy Queen’s screens opens, in Arabic', async () => {
  await installApp({ as: shopper, language: 'ar' });
  await visit(signedIn.filter((name) => !isStaffs(name)));
});

test('each screen that needs no record opens for a new Scout', async () => {
  await installApp({ as: await shop.newShopper({ afterLaunch: true }) });
  await visit(signedIn.filter((name) => !paramsOf[name]));
});

test('each screen of the staff console opens', async () => {
  await installApp({ as: shop.staff });
  await visit(signedIn.filter(isStaffs));
});
