import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';

// Cuts Ionicons down to the icons that the components name. The whole font would be a quarter of the first web load.

const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

function quotedWords(file: string): string[] {
  return readFileSync(join('components', file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [];
}

async function main(): Promise<void> {
  const all: Record<string, number> = JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, 'utf8'));
  const sources = readdirSync('components', { recursive: true, encoding: 'utf8' }).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  // A tab derives its outline from the filled icon's name.
  const tabOutlines = quotedWords('navigation/use-role-tabs.ts').map((name) => `${name}-outline`);
  const named = new Set([...sources.flatMap(quotedWords), ...tabOutlines]);
  const used = Object.entries(all).filter(([name]) => named.has(name));
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));

  const font = readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`);
  writeFileSync('assets/icons.ttf', await subsetFont(font, characters, { targetFormat: 'sfnt' }));
  writeFileSync('assets/icons.json', `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
}

void main();
