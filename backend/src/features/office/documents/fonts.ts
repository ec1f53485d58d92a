// The fonts that a document needs, inlined, because a phone prints it with no access to the server.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

// Noto's extended Latin holds ₹ in a fifth of the size of Inter's.
const FACES = [
  { family: 'Latin', neededBy: /./, file: 'inter/files/inter-latin' },
  {
    family: 'Rupee',
    neededBy: /[₹\u0100-\u024f]/,
    file: 'noto-sans-devanagari/files/noto-sans-devanagari-latin-ext',
  },
  {
    family: 'Devanagari',
    neededBy: /\p{Script=Devanagari}/u,
    file: 'noto-sans-devanagari/files/noto-sans-devanagari-devanagari',
  },
];

const loaded = new Map<string, string>();

function faceRule(family: string, file: string, weight: number): string {
  const name = `@fontsource/${file}-${weight}-normal.woff2`;
  const data = loaded.get(name) ?? readFileSync(createRequire(import.meta.url).resolve(name), 'base64');
  loaded.set(name, data);
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/woff2;base64,${data}) }`;
}

export function fontRulesFor(text: string): string {
  return FACES.filter(({ neededBy }) => neededBy.test(text))
    .flatMap(({ family, file }) => [400, 700].map((weight) => faceRule(family, file, weight)))
    .join('\n');
}
