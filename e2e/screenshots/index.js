import { availableParallelism } from 'node:os';
import { Option, program } from 'commander';
import { LOCALES } from '../../rules/choices.js';
import { startShop } from '../harness/index.js';
import { MISHAPS, openScene, shoot, sizesOf } from './camera.js';
import { wholeCast } from './cast.js';
import { ROUTES } from './routes.js';
import { SCENES } from './scenes.js';
import { drawStrips } from './strips.js';

program
  .name('npm run screenshots --')
  .description(
    'Pictures every screen into screenshots/. Exits 1 on a serious axe violation, a console error, a missing icon or sideways overflow.',
  )
  .argument(
    '[names...]',
    'only the pictures whose name holds one of these, such as receipt or cart-offline',
  )
  .addOption(new Option('--language <code>', 'one language only').choices(LOCALES))
  .option('--dark', 'in dark mode')
  .option('--large-text', 'with text at 200%')
  .option('--readme', "draw the README's pictures into docs/screenshots/ instead")
  .parse();

const { language: onlyLanguage, dark, largeText, readme } = program.opts();
const textScale = largeText && 2;
const folder = ['screenshots', dark && 'dark', largeText && 'large-text'].filter(Boolean).join('/');
const isWanted = (name) =>
  program.args.length === 0 || program.args.some((part) => name.includes(part));
const firstSceneOf = (screen) => SCENES.find((scene) => scene.screen === screen);

const unseen = Object.keys(ROUTES).filter((screen) => !firstSceneOf(screen));
if (unseen.length > 0)
  program.error(`No scene in e2e/screenshots/scenes/ shows: ${unseen.join(', ')}`);

/** The pictures to take of a scene, each as its name and what befalls the page first. */
function statesOf(scene) {
  const hasMishaps = scene === firstSceneOf(scene.screen);
  const mishaps = Object.entries(hasMishaps ? MISHAPS : {})
    .filter(([state]) => !(state === 'error' && scene.lostOnReload))
    .map(([state, befall]) => [`${scene.name}-${state}`, befall]);
  return [[scene.name], ...mishaps].filter(([name]) => isWanted(name));
}

const takes = SCENES.filter((scene) => statesOf(scene).length > 0).flatMap((scene) =>
  (onlyLanguage ? [onlyLanguage] : LOCALES).map((language) => ({ scene, language })),
);
if (takes.length === 0) program.error(`No picture's name holds: ${program.args.join(', ')}`);

let [pictures, faultsFound] = [0, 0];

function report(name, language, faults) {
  faultsFound += faults.length;
  for (const fault of faults) console.error(`✗ ${name} (${language}): ${fault}`);
}

async function take(shop, cast, { scene, language }) {
  const app = await openScene(shop, cast, scene, {
    language,
    textScale,
    colorScheme: dark ? 'dark' : 'light',
  });
  try {
    for (const [name, befall] of statesOf(scene)) {
      await befall?.(app);
      const sizes = sizesOf(scene);
      const fileOf = (width) => `${folder}/${name}-${language}-${width}.png`;
      const faults = await shoot(app, { sizes, fileOf, textScale });
      const caused = (line) => befall === MISHAPS.error && line.includes('status of 500');
      report(name, language, [
        ...faults,
        ...app.problems.splice(0).filter((line) => !caused(line)),
      ]);
      pictures += sizes.length;
    }
  } finally {
    await app.context.close();
  }
}

async function takeAll(shop) {
  const cast = await wholeCast(shop);
  async function work() {
    for (let next; (next = takes.shift());) {
      const { scene, language } = next;
      await take(shop, cast, next).catch((error) => report(scene.name, language, [error.message]));
    }
  }
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), 8) }, work));
  console.log(`${pictures} pictures in ${folder}/, ${faultsFound} faults`);
}

const shop = await startShop();
await (readme ? drawStrips : takeAll)(shop).finally(shop.stop);
process.exitCode = faultsFound > 0 ? 1 : 0;
