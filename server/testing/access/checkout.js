import { TEST_CARD } from '../../demo/driver.js';

export default ({ product }) => ({
  open: ['GET /payments/return'],
  namingARecord: {
    'POST /orders': [
      ({ checkout }, own) => [null, { ...own.checkout, addressId: checkout.addressId }],
      ({ checkout }, own) => [null, { ...own.checkout, paymentRef: checkout.paymentRef }],
    ],
    'POST /orders/:id/payment': [({ placed }) => [placed.id, { paymentRef: placed.paymentRef }]],
    'GET /payments/card/:id': [({ checkout }) => [checkout.paymentRef]],
    'DELETE /payments/card/:id': [({ checkout }) => [checkout.paymentRef]],
    'PUT /addresses/:id': [({ address }) => [address.id, { ...address, street: 'Elsewhere' }]],
    'PATCH /addresses/:id': [({ address }) => [address.id, { street: 'Elsewhere' }]],
    'POST /addresses/:id/default': [({ address }) => [address.id]],
    'DELETE /addresses/:id': [({ address }) => [address.id]],
  },
  onTheCaller: {
    'GET /addresses': [],
    'POST /addresses': [
      null,
      { emirate: 'ajman', area: 'A', street: 'B', building: 'C', phone: '0501234567' },
    ],
    'GET /cart': [],
    'PUT /cart/items/:productId': [product.id, { qty: 2 }],
    'POST /cart/items': [null, { items: [{ productId: product.id, qty: 1 }] }],
    'POST /cart/check': [null, { payMethod: 'cod', expectedTotal: '1' }],
    'POST /payments/card': [null, { ...TEST_CARD, amountAed: '5' }],
  },
});
