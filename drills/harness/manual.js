import { readFileSync } from 'node:fs';

/** The first block of code under a heading of the manual, so that a drill runs what is printed. */
export function printedUnder(page, heading, language) {
  const text = readFileSync(new URL(`../../docs/${page}`, import.meta.url), 'utf8');
  return new RegExp(`# ${heading}\n[^]*?\`\`\`${language}\n([^]*?)\`\`\``).exec(text)[1];
}
