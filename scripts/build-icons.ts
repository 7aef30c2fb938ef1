import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';

// Cuts Ionicons down to the icons that the components name. The whole font would be a quarter of the first web load.

const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

function quotedWords(folder: string): Set<string> {
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  return new Set(
    sources.flatMap(
      (file) => readFileSync(join(folder, file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    ),
  );
}

async function main(): Promise<void> {
  const all: Record<string, number> = JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, 'utf8'));
  const named = quotedWords('components');
  // A tab derives its outline from the filled icon's name.
  const used = Object.entries(all).filter(
    ([name]) => named.has(name) || named.has(name.replace(/-outline$/, '')),
  );
  const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));

  const font = readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`);
  writeFileSync('assets/icons.ttf', await subsetFont(font, characters, { targetFormat: 'sfnt' }));
  writeFileSync('assets/icons.json', `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
}

void main();
