import { z } from 'zod';
import { productFilterForm } from '../../rules/forms/catalogue.js';
import { dubaiDay } from '../../rules/time.js';
import { PUBLIC } from '../http/access.js';
import { missing } from '../http/errors.js';
import { idParams, listOf, wholeList } from '../http/schemas.js';
import { listBrands } from './brands.js';
import { listCategories } from './categories.js';
import { cursorField } from './keyset.js';
import { listProducts } from './listing.js';
import { readProduct } from './products.js';
import { category, product, productList } from './schemas.js';

export function catalogueRoutes(app, { db, clock }) {
  const today = () => dubaiDay(clock.now());

  app.get(
    '/categories',
    { config: PUBLIC, schema: { response: { 200: listOf(category) } } },
    async () => wholeList(await listCategories(db)),
  );

  app.get(
    '/products',
    {
      config: PUBLIC,
      schema: {
        querystring: productFilterForm.extend({ cursor: cursorField }),
        response: { 200: productList },
      },
    },
    async ({ query }, reply) => {
      const page = await listProducts(db, query, today());
      reply.type('application/json; charset=utf-8');
      return page;
    },
  );

  app.get(
    '/products/:id',
    { config: PUBLIC, schema: { params: idParams, response: { 200: product } } },
    async ({ params }) => {
      const shown = await readProduct(db, params.id, today());
      if (!shown.active) throw missing('product');
      return shown;
    },
  );

  app.get(
    '/brands',
    {
      config: PUBLIC,
      schema: {
        summary: 'The brands of the products that this category and search would list',
        querystring: productFilterForm.pick({ categoryId: true, q: true }),
        response: { 200: listOf(z.object({ name: z.string() })) },
      },
    },
    async ({ query }) => wholeList(await listBrands(db, query)),
  );
}
