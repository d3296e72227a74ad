import { z } from 'zod';
import {
  categoryChangeForm,
  categoryForm,
  productChangeForm,
  productForm,
  searchText,
} from '../../rules/forms/catalogue.js';
import { oneOf, optional } from '../../rules/forms/fields.js';
import { dubaiDay } from '../../rules/time.js';
import { idParams, listOf } from '../http/schemas.js';
import { changeCategory, createCategory } from './categories.js';
import { cursorField } from './keyset.js';
import { changeProduct, createProduct, listForStaff, readProduct } from './products.js';
import { category, staffProduct } from './schemas.js';

export function staffCategoryRoutes(app) {
  const response = { 200: category };

  app.post(
    '/staff/categories',
    { config: { logAs: 'category_created' }, schema: { body: categoryForm, response } },
    (request) => request.commit((trx) => createCategory(trx, request.user.id, request.body)),
  );

  app.patch(
    '/staff/categories/:id',
    {
      config: { logAs: 'category_changed' },
      schema: { params: idParams, body: categoryChangeForm, response },
    },
    (request) =>
      request.commit((trx) =>
        changeCategory(trx, request.user.id, request.params.id, request.body),
      ),
  );
}

const productSearch = z.object({
  q: searchText,
  references: optional(oneOf(['stale'])),
  cursor: cursorField,
});

export function staffProductRoutes(app, { db, clock }) {
  const today = () => dubaiDay(clock.now());
  const response = { 200: staffProduct };

  app.get(
    '/staff/products',
    { schema: { querystring: productSearch, response: { 200: listOf(staffProduct) } } },
    ({ query }) => listForStaff(db, query, today()),
  );

  app.get('/staff/products/:id', { schema: { params: idParams, response } }, ({ params }) =>
    readProduct(db, params.id, today()),
  );

  app.post(
    '/staff/products',
    { config: { logAs: 'product_created' }, schema: { body: productForm, response } },
    (request) =>
      request.commit((trx) => createProduct(trx, request.user.id, request.body, today())),
  );

  app.patch(
    '/staff/products/:id',
    {
      config: { logAs: 'product_changed' },
      schema: { params: idParams, body: productChangeForm, response },
    },
    (request) =>
      request.commit((trx) =>
        changeProduct(trx, request.user.id, request.params.id, request.body, today()),
      ),
  );
}
