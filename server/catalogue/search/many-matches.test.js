import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestShop } from '../../testing/shop.js';

const shop = useTestShop();

async function found(query, cursor = '') {
  const page = await shop.guest.get(`/products?${new URLSearchParams({ ...query, cursor })}`);
  const ids = page.items.map(({ id }) => id);
  return page.nextCursor ? [...ids, ...(await found(query, page.nextCursor))] : ids;
}

test('what is in stock comes first, however many better matches are sold out', async () => {
  const [inStock, soldOut] = [[], []];
  for (let n = 0; n < 110; n++) {
    // Shorter titles rank higher, and here the best 60 are nearly all sold out.
    const stock = n < 60 ? +(n === 9) : n % 9;
    const { id } = await shop.addProduct('10', { titleEn: `Kettle ${'.'.repeat(n)}`, stock });
    (stock ? inStock : soldOut).push(id);
  }
  assert.deepEqual(await found({ q: 'kettle' }), [...inStock, ...soldOut]);
  assert.deepEqual(await found({ q: 'kettle', inStock: true }), inStock);
  assert.deepEqual(await found({ q: 'kettle', inStock: true, sort: 'price_asc' }), inStock);
});

test('a start finds each new word that has it, whether they are few or many', async () => {
  const ids = [];
  for (const letter of 'abcdefghijklmnopqrtu') {
    ids.unshift((await shop.addProduct('10', { titleEn: `Zor${letter}` })).id);
    assert.deepEqual(await found({ q: 'zor', sort: 'newest' }), ids);
  }
});
