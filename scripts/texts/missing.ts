import { existsSync, readFileSync } from 'node:fs';
import { checkPack } from './check-pack';

const [language = ''] = process.argv.slice(2);
if (!/^[a-z]{2,3}$/.test(language)) {
  console.error('Name a language by its code: npm run -s texts:missing -- pl');
  process.exit(1);
}

const file = `domain/languages/${language}/texts.json`;
const { missing, unused } = checkPack(
  language,
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {},
);
const lines = Object.entries(missing).map(([key, source]) => `\n  "${key}": ${JSON.stringify(source)}`);
console.log(`{${lines.join()}\n}`);
if (unused.length > 0) console.error(`Not needed: ${unused.join(', ')}`);
