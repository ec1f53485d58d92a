// `npm run icons`: draws the app icon and the splash picture from the brand mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GREEN = '#00FF88';
// The ledger lines are cut out of the letter, so that Android can use the same picture as a one-colour icon.
const LETTER = `
  <mask id="lines">
    <rect width="64" height="64" fill="white"/>
    <path d="M27 24h12M27 31h8" stroke="black" stroke-width="3.5" stroke-linecap="round"/>
  </mask>
  <path mask="url(#lines)" fill="#04120B" d="M19 13h16a14.5 14.5 0 0 1 0 29h-8v7a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2V15a2 2 0 0 1 2-2z"/>`;

const PICTURES = [
  { name: 'icon', viewBox: '0 0 64 64', ground: `<rect width="64" height="64" fill="${GREEN}"/>` },
  { name: 'adaptive-icon', viewBox: '-18 -18 100 100', ground: '' },
  { name: 'splash', viewBox: '0 0 64 64', ground: `<rect width="64" height="64" rx="16" fill="${GREEN}"/>` },
];

for (const { name, viewBox, ground } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${ground}${LETTER}</svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../../frontend/assets/${name}.png`, import.meta.url)),
  );
}
