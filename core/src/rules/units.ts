// The units that goods are counted in: each one's names, its code on the GST portal, and whether it takes decimals.
import type { Wording } from './language.ts';

/** Forms show these at once, and the rest when asked. */
export const COMMON_UNITS = ['pcs', 'kg', 'litre', 'cylinder', 'crate'] as const;

export const UNITS = [
  ...COMMON_UNITS,
  'box',
  'carton',
  'dozen',
  'bag',
  'packet',
  'tin',
  'bottle',
  'jar',
  'drum',
  'bundle',
  'roll',
  'pair',
  'set',
  'metre',
  'gram',
  'ml',
  'quintal',
  'tonne',
  'foot',
  'sqft',
  'sqm',
  'tablet',
] as const;
export type Unit = (typeof UNITS)[number];

interface UnitFacts {
  one: string;
  many: string;
  /** Hindi uses one word for both. */
  hi: string;
  /** As the portal's lists spell it. Its JSON files take the first three letters. */
  gstCode: string;
  measured?: true;
}

export const UNIT_FACTS: Record<Unit, UnitFacts> = {
  pcs: { one: 'pc', many: 'pcs', hi: 'नग', gstCode: 'PCS-PIECES' },
  kg: { one: 'kg', many: 'kg', hi: 'किलो', gstCode: 'KGS-KILOGRAMS', measured: true },
  litre: { one: 'litre', many: 'litres', hi: 'लीटर', gstCode: 'LTR-LITRES', measured: true },
  cylinder: { one: 'cylinder', many: 'cylinders', hi: 'सिलेंडर', gstCode: 'NOS-NUMBERS' },
  crate: { one: 'crate', many: 'crates', hi: 'क्रेट', gstCode: 'BOX-BOX' },
  box: { one: 'box', many: 'boxes', hi: 'डिब्बा', gstCode: 'BOX-BOX' },
  carton: { one: 'carton', many: 'cartons', hi: 'कार्टन', gstCode: 'CTN-CARTONS' },
  dozen: { one: 'dozen', many: 'dozen', hi: 'दर्जन', gstCode: 'DOZ-DOZENS' },
  bag: { one: 'bag', many: 'bags', hi: 'बोरी', gstCode: 'BAG-BAGS' },
  packet: { one: 'packet', many: 'packets', hi: 'पैकेट', gstCode: 'PAC-PACKS' },
  tin: { one: 'tin', many: 'tins', hi: 'टिन', gstCode: 'CAN-CANS' },
  bottle: { one: 'bottle', many: 'bottles', hi: 'बोतल', gstCode: 'BTL-BOTTLES' },
  jar: { one: 'jar', many: 'jars', hi: 'जार', gstCode: 'NOS-NUMBERS' },
  drum: { one: 'drum', many: 'drums', hi: 'ड्रम', gstCode: 'DRM-DRUMS' },
  bundle: { one: 'bundle', many: 'bundles', hi: 'बंडल', gstCode: 'BDL-BUNDLES' },
  roll: { one: 'roll', many: 'rolls', hi: 'रोल', gstCode: 'ROL-ROLLS' },
  pair: { one: 'pair', many: 'pairs', hi: 'जोड़ी', gstCode: 'PRS-PAIRS' },
  set: { one: 'set', many: 'sets', hi: 'सेट', gstCode: 'SET-SETS' },
  metre: { one: 'metre', many: 'metres', hi: 'मीटर', gstCode: 'MTR-METERS', measured: true },
  gram: { one: 'gram', many: 'grams', hi: 'ग्राम', gstCode: 'GMS-GRAMMES', measured: true },
  ml: { one: 'ml', many: 'ml', hi: 'मिलीलीटर', gstCode: 'MLT-MILILITRE', measured: true },
  quintal: { one: 'quintal', many: 'quintals', hi: 'क्विंटल', gstCode: 'QTL-QUINTAL', measured: true },
  tonne: { one: 'tonne', many: 'tonnes', hi: 'टन', gstCode: 'TON-TONNES', measured: true },
  foot: { one: 'ft', many: 'ft', hi: 'फ़ुट', gstCode: 'OTH-OTHERS', measured: true },
  sqft: { one: 'sq ft', many: 'sq ft', hi: 'वर्ग फ़ुट', gstCode: 'SQF-SQUARE FEET', measured: true },
  sqm: { one: 'sq m', many: 'sq m', hi: 'वर्ग मीटर', gstCode: 'SQM-SQUARE METERS', measured: true },
  tablet: { one: 'tablet', many: 'tablets', hi: 'गोली', gstCode: 'TBS-TABLETS' },
};

const TITLES: Partial<Record<Unit, string>> = {
  pcs: 'Pieces',
  ml: 'Millilitre',
  foot: 'Foot',
  sqft: 'Square foot',
  sqm: 'Square metre',
};

/** The unit's name as a choice on a form. */
export function unitTitle(unit: Unit): Wording {
  const { one, hi } = UNIT_FACTS[unit];
  return { en: TITLES[unit] ?? one.replace(/^./, (first) => first.toUpperCase()), hi };
}
