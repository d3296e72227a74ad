import assert from 'node:assert/strict';
import { sendFile } from './uploads.js';

/** The import and the export, as a test shop's staff use them. */
export function spreadsheetClient(shop) {
  const send = (file, suffix = '', headers) =>
    sendFile(shop, shop.staff, `/staff/products/import${suffix}`, file, headers);
  return {
    send,
    imported: async (file, suffix) => (await send(file, suffix)).json(),
    bySku: async (sku) =>
      (await shop.staff.get(`/staff/products?q=${sku}`)).items.find(
        (product) => product.sku.toUpperCase() === sku.toUpperCase(),
      ),
    async download(name) {
      const headers = { authorization: `Bearer ${shop.staff.token}` };
      return (await shop.app.inject({ url: `/staff/products/${name}`, headers })).body;
    },
    /** Each problem of a refused file, as "row column code". */
    async refusals(file) {
      const reply = await send(file);
      assert.equal(reply.statusCode, 422, reply.body);
      const { details } = reply.json().error;
      for (const { message } of details) assert.match(message, /^[A-Z].+\.$/);
      return details.map(({ row, column, code }) => `${row} ${column} ${code}`);
    },
  };
}
