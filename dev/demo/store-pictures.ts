// The demo store's product pictures and logo, drawn as SVG.
import { mixColours } from '@pedhi/core/rules/brand-colours';
import sharp from 'sharp';

export interface Look {
  shape: 'pouch' | 'jar' | 'bottle' | 'tin' | 'bowl' | 'filter' | 'kurta';
  /** Of the pack, or of what shows through it. */
  colour: string;
  accent: string;
  backdrop: string;
  brand: string;
  label: [string, string];
}

const PAPER = '#fbf5e6';
const BRASS = '#d2a03c';

const darker = (colour: string, share = 0.25): string => mixColours(colour, '#000000', share);
const lighter = (colour: string, share = 0.25): string => mixColours(colour, '#ffffff', share);
const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** A shape in a colour, lit from the left as a round thing is. */
const solid = (shape: string, colour: string): string =>
  `<${shape} fill="${colour}"/><${shape} fill="url(#light)"/>`;
const block = (y: number, width: number, height: number, corner: number, colour: string): string =>
  solid(`rect x="${-width / 2}" y="${y}" width="${width}" height="${height}" rx="${corner}"`, colour);

function sprig(colour: string): string {
  const leaf = (y: number, turn: number): string =>
    `<path d="M0 0Q-15-20 0-44Q15-20 0 0" transform="translate(0 ${y}) rotate(${turn})"/>`;
  return `<g fill="${colour}"><rect x="-1.5" y="-4" width="3" height="50"/>${leaf(0, 0)}${leaf(12, 48)}${leaf(12, -48)}${leaf(36, 66)}${leaf(36, -66)}</g>`;
}

function label(
  { accent, brand, label: [first, second] }: Look,
  y: number,
  width: number,
  corner = 10,
): string {
  const words = (text: string, top: number, size: number, style: string): string =>
    `<text y="${top}" font-size="${size}" text-anchor="middle" font-family="Georgia, Noto Serif, serif" fill="${accent}" ${style}>${text}</text>`;
  const size = Math.min(44, (width * 1.25) / Math.max(first.length, second.length));
  return `<g transform="translate(0 ${y})">${block(0, width, 236, corner, PAPER)}
    <g transform="translate(0 44) scale(.56)">${sprig(accent)}</g>${words(brand.toUpperCase(), 98, 16, 'letter-spacing="5"')}
    ${words(first, 148, size, 'font-weight="bold"')}${words(second, 152 + size, size, 'font-weight="bold"')}
    <rect x="-22" y="214" width="44" height="3" fill="${accent}"/></g>`;
}

/** Grains spread evenly over an ellipse, along a sunflower's spiral. */
function grains(count: number, width: number, height: number, size: number, colour: string): string {
  return repeat(count, (index) => {
    const reach = Math.sqrt((index + 0.5) / count);
    const place = `translate(${Math.cos(index * 2.4) * reach * width} ${Math.sin(index * 2.4) * reach * height})`;
    const tone = [colour, darker(colour, 0.2), lighter(colour, 0.18)][
      Math.floor(Math.abs(Math.sin(index)) * 1000) % 3
    ];
    return `<ellipse rx="${size}" ry="${size * 0.68}" fill="${tone}" transform="${place} rotate(${index ** 2 * 67})"/>`;
  });
}

// Each stands on the point (0, 0).
const SHAPES = {
  pouch: (
    look: Look,
  ): string => `${solid('path d="M-185-620H185L178-540Q222-250 190-14Q0 14-190-14Q-222-250-178-540Z"', look.colour)}
    ${repeat(4, (index) => `<rect x="-180" y="${-608 + index * 12}" width="360" height="3" fill="${darker(look.colour)}" opacity=".6"/>`)}
    <path d="M-190-14L-150-84Q0-58 150-84L190-14Q0 14-190-14" opacity=".14"/>
    ${repeat(5, (index) => `<g transform="translate(${index * 66 - 132} -490) scale(.5)" opacity=".5">${sprig(PAPER)}</g>`)}${label(look, -410, 280, 20)}`,
  jar: (
    look: Look,
  ): string => `${block(-490, 290, 80, 20, lighter(look.colour, 0.6))}${block(-450, 380, 454, 70, lighter(look.colour, 0.55))}
    ${block(-420, 360, 408, 60, look.colour)}${block(-552, 320, 78, 14, look.accent)}
    ${repeat(19, (index) => `<rect x="${index * 16 - 146}" y="-540" width="4" height="54" rx="2" opacity=".16"/>`)}
    ${label(look, -330, 270, 22)}<rect x="-166" y="-370" width="14" height="290" rx="7" fill="#fff" opacity=".35"/>`,
  bottle: (
    look: Look,
  ): string => `${solid('path d="M-42-660H42V-560C42-490 135-500 135-400V-36Q135 4 95 4H-95Q-135 4-135-36V-400C-135-500-42-490-42-560Z"', lighter(look.colour, 0.6))}
    ${solid('path d="M-36-540H36C50-484 126-486 126-398V-42Q126-10 92-10H-92Q-126-10-126-42V-398C-126-486-50-484-36-540Z"', look.colour)}
    ${block(-706, 100, 84, 12, look.accent)}${label(look, -330, 270, 2)}`,
  tin: (
    look: Look,
  ): string => `${block(-500, 370, 500, 14, look.colour)}${block(-18, 378, 22, 10, BRASS)}${block(-560, 386, 84, 18, BRASS)}
    <rect x="-185" y="-476" width="370" height="9" opacity=".22"/>${label(look, -370, 290, 60)}
    ${repeat(18, (index) => `<circle cx="${(index % 9) * 40 - 160}" cy="${index < 9 ? -420 : -76}" r="7" fill="${BRASS}"/>`)}`,
  bowl: (
    look: Look,
  ): string => `<g transform="translate(0 -270)"><ellipse rx="320" ry="80" fill="${darker(look.accent)}"/>
    <g transform="translate(0 -24)"><ellipse rx="272" ry="150" fill="${darker(look.colour, 0.4)}"/>${grains(620, 272, 150, 15, look.colour)}</g></g>
    ${block(-34, 240, 40, 18, darker(look.accent))}${solid('path d="M-320-270A320 80 0 0 0 320-270C316-90 190-12 0-12S-316-90-320-270Z"', look.accent)}
    <path d="M-318-270A318 80 0 0 0 318-270" fill="none" stroke="${lighter(look.accent, 0.35)}" stroke-width="12" stroke-linecap="round"/>
    <g transform="translate(250 56)">${grains(13, 100, 26, 15, look.colour)}</g>`,
  kurta: ({
    colour,
    accent,
  }: Look): string => `${solid('path d="M-150-670L-215-640L-320-300L-245-276L-170-480L170-480L245-276L320-300L215-640L150-670Z"', darker(colour, 0.12))}
    ${solid('path d="M-62-700Q0-650 62-700L168-662L160-440L196-20Q0 8-196-20L-160-440L-168-662Z"', colour)}
    <path d="M-62-700Q0-724 62-700Q0-636-62-700" fill="${darker(colour, 0.45)}"/><rect x="-15" y="-668" width="30" height="230" rx="4" fill="${darker(colour, 0.22)}"/>
    ${repeat(4, (index) => `<circle cy="${index * 52 - 632}" r="7" fill="${accent}"/>`)}
    ${repeat(3, (index) => `<path d="M-188 ${index * 16 - 92}Q0 ${index * 16 - 66} 188 ${index * 16 - 92}" fill="none" stroke="${accent}" stroke-width="4" stroke-dasharray="${index === 1 ? '10 8' : 'none'}" opacity=".8"/>`)}`,
  filter: ({
    colour,
  }: Look): string => `<g transform="translate(-140 0)">${block(-590, 44, 50, 22, colour)}${block(-552, 210, 60, 36, colour)}${block(-510, 230, 250, 8, colour)}
    ${block(-270, 244, 274, 20, colour)}${block(-522, 254, 22, 10, lighter(colour))}${block(-282, 262, 24, 10, lighter(colour))}</g>
    <g transform="translate(165 34)">${solid('path d="M-84-270H84L62-40H-62Z"', colour)}<ellipse cy="-270" rx="102" ry="22" fill="${lighter(colour)}"/>
    <ellipse cy="-272" rx="80" ry="14" fill="#8a5a34"/>${solid('path d="M-128-116H128V-44Q128 0 84 0H-84Q-128 0-128-44Z"', colour)}${block(-126, 296, 18, 9, lighter(colour))}</g>`,
};

function toPicture(drawing: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 1000" width="900" height="900">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

export function drawProduct(look: Look, view: 'whole' | 'close' = 'whole'): Promise<Buffer> {
  const { backdrop } = look;
  return toPicture(`<defs>
      <linearGradient id="light"><stop stop-opacity=".14"/><stop offset=".1" stop-opacity="0"/><stop offset=".1" stop-color="#fff" stop-opacity="0"/>
        <stop offset=".26" stop-color="#fff" stop-opacity=".24"/><stop offset=".55" stop-color="#fff" stop-opacity="0"/><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".22"/></linearGradient>
      <radialGradient id="shadow"><stop stop-opacity=".38"/><stop offset="1" stop-opacity="0"/></radialGradient></defs>
    <g transform="${view === 'close' ? 'translate(-400 -540) scale(1.8)' : ''}">
      <rect width="1000" height="1000" fill="${backdrop}"/><circle cx="500" cy="480" r="390" fill="${lighter(backdrop, 0.45)}"/>
      <g transform="translate(800 600) rotate(22) scale(3.6)">${sprig(darker(backdrop, 0.12))}</g>
      <g transform="translate(190 650) rotate(-24) scale(2.6)">${sprig(darker(backdrop, 0.12))}</g>
      <rect y="740" width="1000" height="260" fill="${darker(backdrop, 0.07)}"/>
      <g transform="translate(500 840)"><ellipse cx="30" rx="340" ry="46" fill="url(#shadow)"/>${SHAPES[look.shape](look)}</g></g>`);
}

export function drawLogo(colour: string): Promise<Buffer> {
  return toPicture(`<rect width="1000" height="1000" fill="${PAPER}"/><circle cx="500" cy="500" r="420" fill="${colour}"/>
    <g transform="translate(500 490) scale(6.2)">${sprig(PAPER)}</g>`);
}
