import { FIRST_TERMS } from '../../rules/terms.fixture.js';
import { askToReturn, buy } from '../demo/driver.js';
import { IBAN, grant, receive } from './rewards.js';

/** A new Queen with one of each record that waits on staff. `shop` has staff and signUp. */
export async function busyShopper(shop, product, photo = async () => undefined) {
  const shopper = await shop.signUp();
  const photoId = await photo(shopper);
  const granted = await grant(shop, shopper, FIRST_TERMS.tiers.queen.fromPoints);
  const delivered = await receive(shop, shopper, [[product, 3]], { payMethod: 'cod' });
  return {
    shopper,
    product,
    photoId,
    grant: granted,
    delivered,
    placed: await buy(shopper, [[product]]),
    request: await askToReturn(shopper, delivered, [[product, 2]], {
      iban: IBAN,
      photoIds: photoId ? [photoId] : [],
    }),
    withdrawal: await shopper.post('/withdrawals', { iban: IBAN, amountAed: '60' }),
    ticket: await shopper.post('/tickets', {
      topic: 'order',
      text: 'Where is my parcel?',
      orderId: delivered.id,
    }),
    application: await shopper.post('/seller-applications', {
      company: `Falaj Trading ${shopper.user.referralCode}`,
      licenceNo: 'CN1234567',
      categories: [product.categoryId],
      contact: shopper.user.phone,
    }),
  };
}
