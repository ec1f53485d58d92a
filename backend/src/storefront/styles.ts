// The storefront's one style sheet: phone first, light, and in the merchant's colour.
import { createHash } from 'node:crypto';
import { brandColours } from '@pedhi/core/rules/brand-colours';
import { ASSETS_PATH } from '../features/store/store/links.ts';

const SUBSETS = [
  { family: 'Inter', source: 'inter', subset: 'latin', range: 'U+0-FF, U+2000-206F, U+2122, U+2212' },
  { family: 'Inter', source: 'inter', subset: 'latin-ext', range: 'U+100-2FF, U+1E00-1EFF, U+20B9' },
  {
    family: 'Noto Sans Devanagari',
    source: 'noto-sans-devanagari',
    subset: 'devanagari',
    range: 'U+900-97F, U+200C-200D',
  },
];

/** A browser fetches a file only when the page has a letter in its range. */
export const FONTS = SUBSETS.flatMap((font) =>
  [400, 600].map((weight) => ({
    ...font,
    weight,
    file: `${font.source}-${font.subset}-${weight}-normal.woff2`,
  })),
);

const FONT_FACES = FONTS.map(
  ({ family, weight, file, range }) =>
    `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(${ASSETS_PATH}/fonts/${file}); unicode-range: ${range} }`,
).join('\n');

const BASICS = `
:root { --text: #1b1b1f; --muted: #5b5d66; --line: #e7e6e3; --ground: #f7f6f3; --good: #11683c; --warn: #7a4100; --bad: #a31c13 }
* { box-sizing: border-box; margin: 0; min-width: 0 }
body { display: flex; flex-direction: column; min-height: 100dvh; background: #fff; color: var(--text); font: 1rem/1.5 Inter, 'Noto Sans Devanagari', system-ui, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: 100% }
main { flex: 1; padding-bottom: 3rem }
h1, h2, h3, b, legend { font-weight: 600 }
h1 { font-size: 1.6rem; line-height: 1.25; letter-spacing: -.02em }
h2, legend { font-size: 1.125rem; letter-spacing: -.01em }
h3 { font-size: 1rem }
:lang(hi) :is(h1, h2, legend) { letter-spacing: 0; line-height: 1.45 }
a { color: inherit }
ul, ol, fieldset, legend { padding: 0; border: 0; list-style: none }
img { display: block; max-width: 100%; height: auto }
.icon { flex: none; width: 1.25em; height: 1.25em; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round }
button, input, select, textarea { color: inherit; font: inherit }
button, summary { padding: 0; border: 0; background: none; cursor: pointer }
:is(a, button, summary):active { opacity: .75 }
button:disabled { opacity: .35; cursor: default }
:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; box-shadow: 0 0 0 2px #fff }
small, .muted { color: var(--muted); font-size: .875rem; font-weight: 400 }
.prose { white-space: pre-line }
.good { color: var(--good) }
.warn, small.warn { color: var(--warn) }
.wrap { width: 100%; max-width: 72rem; margin-inline: auto; padding-inline: 1rem }
.narrow { max-width: 42rem }
.to-copy { -webkit-user-select: all; user-select: all }
.page { padding-top: 1.5rem }
.stack { display: grid; gap: 1rem; align-content: start }
.tight { gap: .375rem }
.row { display: flex; align-items: center; gap: .75rem }
.spread { justify-content: space-between }
.loose { flex-wrap: wrap; row-gap: 0 }
.grow { flex: 1 }
.pair { display: grid; grid-template-columns: 1fr 1fr; gap: .75rem }
.columns { display: grid; gap: 1rem; align-items: start }
.panel { padding: 1.125rem; border: 1px solid var(--line); border-radius: 1rem }
.skip:not(:focus) { position: absolute; clip-path: inset(50%) }`;

const CONTROLS = `
.button { display: flex; align-items: center; justify-content: center; gap: .5rem; min-height: 3rem; padding: .5rem 1.125rem; border: 1px solid var(--edge); border-radius: .75rem; background: var(--brand); color: var(--on-brand); font-weight: 600; text-align: center; text-decoration: none }
.button.plain { border-color: var(--ink); background: #fff; color: var(--ink) }
.button.plain:hover { background: var(--wash) }
.link { display: inline-flex; align-items: center; gap: .5rem; min-height: 2.75rem; color: var(--ink); font-weight: 600; text-decoration: none }
.link:hover { text-decoration: underline }
.link.muted { color: var(--muted); font-weight: 400; text-decoration: underline }
.beside { flex: none }
.notice .beside { margin-block: -.75rem }
.panel.folded { padding-block: .375rem }
.folded > div { padding: .375rem 0 .875rem }
form:has([name=type][value=return]:checked) .swaps { display: none }
.centre { justify-self: center }
.stepper { display: flex; align-items: center; justify-content: space-between; border-radius: .75rem; background: var(--brand); color: var(--on-brand); box-shadow: inset 0 0 0 1px var(--edge); font-weight: 600; white-space: nowrap }
.stepper button { display: grid; flex: none; place-items: center; width: 2.75rem; height: 2.75rem }
.field label { font-size: .875rem; font-weight: 600 }
.box { width: 100%; min-height: 3rem; padding: .625rem .875rem; border: 1px solid #8b8d96; border-radius: .75rem; background: #fff; resize: vertical; scroll-margin-top: 8rem }
select.box { appearance: none; background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2'%3E%3Cpath d='M6 9l6 6 6-6'/%3E%3C/svg%3E") no-repeat right .75rem center / 1.125rem #fff; padding-right: 2.25rem }
.box[aria-invalid=true] { border-color: var(--bad); box-shadow: 0 0 0 1px var(--bad) }
.box.count { flex: none; width: 5.5rem }
.error { color: var(--bad); font-size: .875rem }
legend { margin-bottom: .75rem }
.choice { padding: .75rem 1rem; border: 1px solid var(--line); border-radius: .75rem; cursor: pointer }
.choice + .choice { margin-top: .5rem }
.choice:has(:checked) { border-color: var(--ink); background: var(--wash) }
.choice input { flex: none; width: 1.25rem; height: 1.25rem; accent-color: var(--ink) }
.choice small, .lines small { display: block }
.notice { display: flex; gap: .625rem; padding: .75rem 1rem; border-radius: .75rem; background: var(--wash); color: var(--ink); font-size: .9375rem }
.notice svg { margin-top: .125rem }
.notice.alert { background: #fff4e0; color: var(--warn) }
.notice.done { background: #e6f6ec; color: var(--good) }
.tag { flex: none; padding: .125rem .625rem; border-radius: 1rem; background: var(--wash); color: var(--ink); font-size: .75rem; font-weight: 600 }
.disc { display: grid; flex: none; place-items: center; width: 3.5rem; height: 3.5rem; border-radius: 50%; background: var(--wash); color: var(--ink); font-size: 1.4rem }
.empty { justify-items: center; gap: .75rem; padding: 3.5rem 1rem; text-align: center }`;

const FRAME = `
.top { position: sticky; top: 0; z-index: 2; border-bottom: 1px solid var(--line); background: #fff }
.top .wrap { min-height: 3.75rem; gap: .25rem }
.top nav { display: flex; flex: none; margin-right: -.5rem }
.top a { font-weight: 600; text-decoration: none }
.top nav a { position: relative; display: grid; place-items: center; min-width: 2.75rem; height: 2.75rem; padding: 0 .25rem; font-size: .875rem }
.top nav svg { font-size: 1.2rem }
.preview { padding: .625rem 1rem; background: #fff4d6; color: #5c4400; font-size: .875rem; font-weight: 600; text-align: center }
/* Beside a wide logo, a name with no room left wraps out of sight. */
.name { flex: 1; flex-wrap: wrap; height: 2.75rem; gap: .625rem; overflow: hidden }
.name b { flex: 1 1 5rem; line-height: 2.75rem; overflow: hidden; font-size: 1.0625rem; text-overflow: ellipsis; white-space: nowrap }
.logo { display: grid; flex: none; place-items: center; width: 2.5rem; height: 2.5rem; border-radius: .625rem; object-fit: contain }
img.logo { width: auto; max-width: min(100%, 12rem); height: 2.75rem; border-radius: .375rem }
span.logo, .bubble { background: var(--brand); color: var(--on-brand); box-shadow: inset 0 0 0 1px var(--edge) }
.bubble { position: absolute; top: .125rem; right: 0; min-width: 1.125rem; padding: 0 .25rem; border-radius: 1rem; font-size: .6875rem; line-height: 1.125rem; text-align: center }
.banner { padding: 2.25rem 0 3.5rem; color: var(--on-brand); background: radial-gradient(circle at 100% 0, var(--ornament) 0 5rem, transparent 5.04rem 7rem, var(--ornament) 7.04rem 8rem, transparent 8.04rem 10rem, var(--ornament) 10.04rem 10.4rem, transparent 10.44rem), radial-gradient(circle at 72% 135%, var(--ornament) 0 9rem, transparent 9.04rem), var(--brand) }
.banner h1 { font-size: clamp(1.875rem, 5vw, 3.25rem); line-height: 1.15 }
.banner p { max-width: 36rem; margin-top: .5rem; font-size: clamp(1rem, 2vw, 1.25rem) }
.showcase { display: none }
.showcase .photo { width: 9.5rem; border: 4px solid #fff; box-shadow: 0 .75rem 2rem #0004; transform: translateX(1.5rem) rotate(-7deg) }
.showcase :nth-child(2) { z-index: 1; width: 11.5rem; transform: none }
.showcase :nth-child(3) { transform: translateX(-1.5rem) rotate(7deg) }
.perks { display: flex; flex-wrap: wrap; gap: .5rem 1.25rem; font-size: .875rem }
.perks li { gap: .375rem }
.banner .perks { margin-top: 1.25rem }
.cart-bar { position: sticky; bottom: 0; z-index: 2; width: 100%; max-width: 30rem; margin: 1rem auto -2rem; padding: .75rem 1rem }
.cart-bar a { justify-content: space-between; min-height: 3.375rem; box-shadow: 0 0 0 2px #fff, 0 .5rem 1.5rem #0004 }
footer { padding: 2rem 0 2.5rem; background: var(--ground); font-size: .9375rem }
footer .wrap { display: grid; grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr)); gap: 1.5rem }
footer h2 { margin-bottom: .375rem; color: var(--muted); font-size: .8125rem; letter-spacing: .04em; text-transform: uppercase }
footer .link { display: flex; color: inherit; font-weight: 400 }`;

const SHELVES = `
.search { position: relative; display: flex; max-width: 36rem; margin-top: 1rem; border: 1px solid #8b8d96; border-radius: .875rem; background: #fff }
.banner + * .search { margin-top: -1.625rem; border-color: var(--line); box-shadow: 0 .375rem 1.25rem #0002 }
.search input { flex: 1; padding: 0 1rem; border: 0; border-radius: inherit; background: none }
.search button { display: grid; place-items: center; width: 3.25rem; height: 3.25rem; color: var(--ink) }
.chips { display: flex; gap: .5rem; margin-inline: -1rem; padding: .25rem 1rem; overflow-x: auto; scrollbar-width: none }
.chips a { display: grid; flex: none; place-items: center; max-width: 80vw; min-height: 2.75rem; padding: 0 1.125rem; border-radius: 2rem; background: var(--ground); font-size: .875rem; font-weight: 600; text-decoration: none }
.chips [aria-current=true] { background: var(--text); color: #fff }
.chips :is(:first-child, [aria-current=true]) { order: -1 }
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(44%, 14rem), 1fr)); gap: 1.75rem .875rem }
.card { display: flex; flex-direction: column; gap: .125rem; scroll-margin-top: 30vh }
.card > a:first-child { position: relative; flex: 1; text-decoration: none }
.card h3 { display: -webkit-box; margin-top: .625rem; overflow: hidden; font-size: .9375rem; font-weight: 400; line-height: 1.35; -webkit-box-orient: vertical; -webkit-line-clamp: 2 }
.card a:hover h3 { text-decoration: underline }
.card .tag { position: absolute; top: .5rem; left: .5rem; background: #fff; color: var(--warn) }
.card > :last-child { margin-top: .375rem }
.card .button { width: 100%; min-height: 2.75rem; padding-block: 0 }
.button.gone { border-color: var(--ground); background: var(--ground); color: var(--muted) }
.card:has(.gone) .photo { filter: grayscale(.6); opacity: .6 }
.photo { display: grid; place-items: center; width: 100%; aspect-ratio: 1; border-radius: .875rem; background: var(--wash); color: var(--ink); object-fit: cover }
.photo svg { width: 30%; height: 30%; stroke-width: 1; opacity: .5 }
.pager { justify-content: center; margin-top: 1rem }
.trail { flex-wrap: wrap; gap: 0 .5rem; margin: .25rem 0 -.75rem; color: var(--muted); font-size: .875rem }
.slides { display: flex; gap: .5rem; overflow-x: auto; border-radius: .875rem; scroll-snap-type: x mandatory; scrollbar-width: none }
.slides .photo { flex: none; object-fit: contain; scroll-snap-align: center; scroll-margin-top: 10rem }
.thumbs { flex-wrap: wrap; gap: .5rem }
.thumbs a, .lines .photo { flex: none; width: 4rem }
.price { font-size: 1.75rem; letter-spacing: -.02em }
.product .perks { display: grid; gap: .625rem; padding: 1rem; border-radius: .875rem; background: var(--ground) }
.options { display: flex; flex-wrap: wrap; gap: .5rem }
.options a { display: grid; place-content: center; min-width: 3.25rem; min-height: 3rem; padding: .125rem .875rem; border: 1px solid #8b8d96; border-radius: .75rem; font-weight: 600; line-height: 1.2; text-align: center; text-decoration: none }
.options a:has(small) { border-style: dashed; color: var(--muted) }
.options small { font-size: .6875rem }
.options [aria-current=true] { border-color: var(--ink); background: var(--wash); color: var(--ink); box-shadow: 0 0 0 1px var(--ink) }
#buy, #choices, #delivery { scroll-margin-top: 50vh }
.related { margin-top: 1.5rem }`;

const ORDERS = `
.lines > * + * { margin-top: .875rem; padding-top: .875rem; border-top: 1px solid var(--line) }
.lines a { text-decoration: none }
.lines.roomy > li { align-items: start; scroll-margin-top: 40vh }
.lines.roomy .photo { width: 5rem }
.amount { flex: none; font-weight: 600; font-variant-numeric: tabular-nums }
.facts { display: grid; gap: .5rem }
.facts dt { flex: none; color: var(--muted) }
.facts .total { padding-top: .75rem; border-top: 1px solid var(--line); font-size: 1.25rem; font-weight: 600 }
.facts .total dt { color: inherit }
#returns { scroll-margin-top: 5rem }
.lines + .bill, .ruled { padding-top: 1rem; border-top: 1px solid var(--line) }
progress { width: 100%; height: .375rem; overflow: hidden; border: 0; border-radius: 1rem; background: var(--line); appearance: none }
progress::-webkit-progress-bar { background: var(--line) }
progress::-webkit-progress-value { background: var(--ink) }
progress::-moz-progress-bar { background: var(--ink) }
.steps li { position: relative; display: flex; gap: .875rem; color: var(--muted) }
.steps li:not(:last-child) { min-height: 3.5rem }
.steps li:not(:last-child)::before { content: ''; position: absolute; inset: 1.5rem auto 0 .6875rem; width: 2px; background: var(--line) }
.steps li:has(+ .reached)::before { background: var(--ink) }
.steps i { display: grid; flex: none; place-items: center; width: 1.5rem; height: 1.5rem; border: 2px solid #c9c9cd; border-radius: 50%; font-size: .7rem }
.steps svg { stroke-width: 3.5 }
.steps small { display: block }
.steps .reached { color: var(--text); font-weight: 600 }
.steps .reached i { border-color: var(--ink); background: var(--ink); color: #fff }
.qr { justify-self: center; width: 12rem; height: 12rem }
.pay { gap: .75rem; border-color: var(--ink); text-align: center }`;

/** What only the pages behind a customer's own link use. */
const ACCOUNTS = `
.tabs { display: flex; margin-inline: -.5rem }
.top .tabs { margin-right: -.5rem }
.top .tabs a { flex: 1 1 auto; border-bottom: 3px solid transparent; color: var(--muted); white-space: nowrap }
.top .tabs a[aria-current=page] { border-color: var(--ink); color: var(--ink) }
.top .tabs .bubble { position: static; margin-left: .375rem; display: inline-block }
.top.account { position: static }
.top.account .wrap { min-height: 3rem }
.top.account .tabs a { height: 3rem }
.top.account + main .search { max-width: none; margin-top: 0 }
.goods .grow { display: grid; gap: .125rem; justify-items: start }
.goods label { display: grid; flex: none; justify-items: center; color: var(--muted); font-size: .75rem }
.goods .box.count { width: 4.25rem; padding-inline: .25rem; color: var(--text); font-size: 1rem; text-align: center; scroll-margin-block: 8rem; appearance: textfield }
.goods .count::-webkit-inner-spin-button { appearance: none }
.goods .box.count:not(:placeholder-shown) { border-color: var(--ink); background: var(--wash); font-weight: 600 }
.goods li { gap: .5rem }
.goods .tag { flex: initial }
.tag.warn { background: #fff4e0; color: var(--warn) }
.next-step { position: sticky; bottom: 0; z-index: 1; display: grid; margin-inline: -1rem; padding: .75rem 1rem; background: #fff; box-shadow: 0 -1px var(--line) }
.buttons > * { flex: auto }`;

const WIDE = `
@media (min-width: 52rem) {
  .wrap { padding-inline: 2rem }
  .page { padding-top: 2.5rem }
  .panel { padding: 1.5rem }
  .banner { padding: 3.5rem 0 4.5rem }
  .showcase { display: flex; flex: none; align-items: center }
  .chips a:any-link { order: 0 }
  .chips { flex-wrap: wrap }
  .grid { gap: 2.5rem 1.5rem }
  .columns { grid-template-columns: 3fr 2fr; gap: 2rem }
  .columns > :last-child { position: sticky; top: 5rem }
  .columns.product { grid-template-columns: 1fr 1fr; gap: 3rem }
  .product h1, .page h1 { font-size: 2rem }
}`;

const RULES = [FONT_FACES, BASICS, CONTROLS, FRAME, SHELVES, ORDERS, ACCOUNTS, WIDE].join('');

export function styleSheet(bannerColour: string): string {
  const { brand, onBrand, ornament, wash, ink, edge } = brandColours(bannerColour);
  return `:root { --brand: ${brand}; --on-brand: ${onBrand}; --ornament: ${ornament}; --wash: ${wash}; --ink: ${ink}; --edge: ${edge} }\n${RULES}`;
}

const VERSION = createHash('sha1').update(styleSheet('#808080')).digest('hex').slice(0, 8);

/** The address changes with the colour and the rules, so browsers may keep the sheet for good. */
export function styleSheetPath(bannerColour: string): string {
  return `${ASSETS_PATH}/styles/${bannerColour.slice(1)}.css?v=${VERSION}`;
}
