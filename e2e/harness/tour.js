// A shopper's way through the main screens, for the benchmark and for the test of their requests.

/** Each main screen as the control that opens it, and the screens that open from it. */
async function stopsOf(app, shopper) {
  const { t, format, tab } = app;
  const press = (text) => app.page.getByText(text).filter({ visible: true }).first();
  const first = async (path) => (await shopper.get(path)).items[0];
  const [product, category, order] = await Promise.all(
    ['/products?featured=true', '/categories', '/orders'].map(first),
  );
  const step = (name, target, ...further) => ({ name, target, further });
  const link = (name, key, ...further) => step(name, press(new RegExp(`^${t(key)}$`)), ...further);
  return [
    step('Categories', tab('Categories')),
    step(
      'Rewards',
      tab('Rewards'),
      link('Tiers', 'rewards.tiers.title'),
      link('Ledger', 'common.seeAll'),
    ),
    step('Cart', tab('Cart'), link('Checkout', 'checkout.cart.checkOut')),
    step(
      'Account',
      tab('Account'),
      link(
        'Orders',
        'orders.title',
        step('Order', press(format.localised(order.items[0], 'title'))),
      ),
      link('Wallet', 'account.wallet'),
    ),
    step(
      'Home',
      tab('Home'),
      step('Products', press(format.localised(category, 'name'))),
      step('Product', press(format.localised(product, 'title'))),
    ),
  ];
}

/**
 * Starting on Home, calls `visit(name, control)` to open each screen, and `afterBack()` on each
 * return from one. The shopper needs an order, and something in the cart.
 */
export async function tour(app, shopper, { visit, afterBack }) {
  async function walk(stops, areTabs) {
    for (const { name, target, further } of stops) {
      await visit(name, target);
      await walk(further);
      if (areTabs) continue;
      await app.page.goBack();
      await afterBack();
    }
  }
  await walk(await stopsOf(app, shopper), true);
}
