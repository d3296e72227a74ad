import { newPhone } from '../harness/index.js';

/**
 * A scene opens `screen` with `params(cast)` as the cast's member `as`, and then does
 * `act(app, cast)`. One that changes records first adds its own to the cast with `arrange(shop, cast)`.
 * The first scene of each screen is also pictured offline and with the server failing.
 */
export const scene = (name, screen, as, more) => ({ name, screen, as, ...more });

export const press = (key, values) => (app) => app.button(key, values).first().click();

export const type = (key, text) => (app) => app.field(key).fill(text);

export const see = (key, values) => (app) => app.see(key, values);

/** A step is a function of the app and the cast, or the key of a button to press. */
export const doing = (...steps) => ({
  async act(app, cast) {
    for (const step of steps) await (typeof step === 'string' ? press(step) : step)(app, cast);
  },
});

export const sheet = (...steps) => doing(...steps, (app) => app.page.getByRole('dialog').waitFor());

export const withId = (find) => ({ params: (cast) => ({ id: find(cast).id }) });

export async function askForCode(app) {
  await app.field('onboarding.signIn.phone').fill(newPhone());
  await app.button('onboarding.signIn.send').click();
  await app.field('onboarding.code.label').waitFor();
}

export const staffScene = (name, screen, more) => scene(`staff-${name}`, screen, 'staff', more);

export const tab = (name) => ({ params: () => ({ tab: name }) });
