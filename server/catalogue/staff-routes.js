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
import { withSeen } from '../http/stale-edits.js';
import { changeCategory, createCategory } from './categories.js';
import { cursorField } from './keyset.js';
import { namedPictureRoutes } from './named-pictures.js';
import { changeProduct, createProduct, readProduct } from './products.js';
import { category, staffProduct } from './schemas.js';
import { forgetDictionary } from './search/dictionary.js';
import { staffSearchRoutes } from './search/routes.js';
import { listForStaff } from './staff-listing.js';

export function staffCategoryRoutes(app, { db }) {
  const response = { 200: category };
  // Search finds products by the names of their categories.
  const commit = (request, work) => request.commit(work).finally(() => forgetDictionary(db));

  app.post(
    '/staff/categories',
    { config: { logAs: 'category_created' }, schema: { body: categoryForm, response } },
    (request) => commit(request, (trx) => createCategory(trx, request.user.id, request.body)),
  );

  app.patch(
    '/staff/categories/:id',
    {
      config: { logAs: 'category_changed' },
      schema: { params: idParams, body: withSeen(categoryChangeForm), response },
    },
    (request) =>
      commit(request, (trx) =>
        changeCategory(trx, request.user.id, request.params.id, request.body),
      ),
  );
}

const productSearch = z.object({
  q: searchText,
  references: optional(oneOf(['stale'])),
  cursor: cursorField,
});

const loggedChanges = ({ seen, ...changes }) => ({ stockSeen: seen?.stock, ...changes });

export function staffProductRoutes(app, { db, clock }) {
  staffSearchRoutes(app, { db });
  namedPictureRoutes(app, { db });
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
      schema: { params: idParams, body: withSeen(productChangeForm), response },
    },
    (request) =>
      request.commit(
        (trx) => changeProduct(trx, request.user.id, request.params.id, request.body, today()),
        () => loggedChanges(request.body),
      ),
  );
}
