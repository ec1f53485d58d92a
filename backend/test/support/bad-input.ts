// Spoils a valid request in every way we can think of. `bad` ones must be refused; the rest are only odd, and may pass.
import { takesJson } from '@pedhi/core/api/endpoint';
import { partsOf, withPart } from './sample-server.ts';

/** Three bytes a character, and too varied for PostgreSQL to compress into an index. */
export const longText = (length) =>
  Array.from({ length }, (_, index) => String.fromCharCode(0x4e00 + ((index * 7919) % 20_000))).join('');
const nested = (depth) => (depth === 0 ? 1 : [nested(depth - 1)]);

export const ODD_TEXT = `<script>"'\\%_;--{$1}=İß😀\u202e`;
const UNSTORABLE_TEXTS = ['a\u0000b', 'a\ud800b', '\udfff', 'a\u001bb'];
const BAD_DAYS = [
  '2026-02-30',
  '2026-13-01',
  '0000-00-00',
  '0001-01-01',
  '9999-12-31',
  '12/08/2026',
  'today',
];
const TIMES = {
  day: { like: /^\d{4}-\d\d-\d\d$/, bad: BAD_DAYS, ends: ['2099-12-31', '2000-01-01'] },
  month: {
    like: /^\d{4}-\d\d$/,
    bad: ['2026-13', '2026-00', '2026-8', '0000-01'],
    ends: ['2099-12', '2000-01'],
  },
  clock: { like: /^\d\d:\d\d$/, bad: ['24:00', '12:60', '9pm'], ends: ['23:59', '00:00'] },
  moment: {
    like: /^\d{4}-\d\d-\d\dT/,
    bad: [...BAD_DAYS.map((day) => `${day}T10:00:00Z`), '2026-08-12T25:00:00Z', '2026-08-12T10:00:00+99:99'],
    ends: ['2099-12-31T23:59:59.999999-23:59', '2000-01-01T00:00:00+23:59'],
  },
};
const LARGE = [1e308, 2 ** 53 - 1, 1e12, 2 ** 31, 1e9, 1e9 - 1, 1e6, 1e5, 1e4, 500, 365, 180, 100, 90, 12, 6];
const SMALL = [-1e12, -180, -90, 0, 5e-324, 0.001, 1, 2];
const TEXTS = [2000, 1500, 500, 300, 200, 140, 100, 64, 60, 16].map(longText);
const LIST_LENGTHS = [10_000, 5000, 500, 200, 50, 20, 7, 5];
const MAY_BE_NEGATIVE = ['lat', 'lng', 'openingDues', 'opening', 'undated', 'expected', 'shownExtra'];

const timeOf = (value) =>
  Object.values(TIMES).find(({ like }) => typeof value === 'string' && like.test(value));
const repeated = ([first], length) => Array(length).fill(first);
const isInAddress = (endpoint, [key]) => !takesJson(endpoint) || endpoint.path.split('/').includes(`:${key}`);

function badValues({ path, value }, inAddress) {
  const others = [12.5, 'twelve', true].filter((other) => typeof other !== typeof value);
  const misshapen = [{ length: 1, toString: 1 }, nested(9), ...others];
  // An address holds only text, and cannot carry half of a surrogate pair.
  const always = inAddress
    ? UNSTORABLE_TEXTS.filter((text) => text.isWellFormed())
    : [...UNSTORABLE_TEXTS, ...misshapen];
  if (typeof value === 'number')
    return [...always, 'NaN', 1e308, -1e308, 2 ** 53, ...(MAY_BE_NEGATIVE.includes(path.at(-1)) ? [] : [-1])];
  if (Array.isArray(value)) return [...always, repeated(value, 10_001), [null]];
  return [...always, ...(timeOf(value)?.bad ?? []), 'x'.repeat(inAddress ? 10_001 : 20_001)];
}

/** From the most extreme inward, for each way of being extreme. */
function extremesOf({ value }, inAddress) {
  const ends = timeOf(value)?.ends;
  const missing = { null: inAddress ? [] : [null], absent: [undefined] };
  if (ends) return { ...missing, largest: [ends[0]], smallest: [ends[1]] };
  if (typeof value === 'number')
    return { ...missing, largest: LARGE, smallest: SMALL, odd: [5e-324, 0.001, 0.01] };
  if (Array.isArray(value))
    return {
      ...missing,
      largest: LIST_LENGTHS.map((length) => repeated(value, length)),
      smallest: [[]],
      odd: [repeated(value, 2)],
    };
  if (typeof value === 'string')
    return { ...missing, largest: TEXTS.slice(inAddress ? 2 : 0), smallest: ['', 'a'], odd: [ODD_TEXT] };
  return { ...missing, odd: typeof value === 'boolean' ? [!value] : [] };
}

const spoilable = (input) => partsOf(input).filter(({ path }) => path[0] !== 'file');
export const passesCheck = (endpoint, input) => endpoint.input.safeParse(input).success;

/** The input with one part as far in one direction as the endpoint's own check allows, if that is anywhere. */
function stretch(endpoint, input, path, way) {
  const value = path.reduce((part, key) => part[key], input);
  return (extremesOf({ value }, isInAddress(endpoint, path))[way] ?? [])
    .map((extreme) => withPart(input, path, extreme))
    .find((stretched) => passesCheck(endpoint, stretched));
}

/** Every part that `chosen` picks, stretched at once. Items go before their lists, so that lists repeat stretched items. */
export function stretchAll(endpoint, sample, way, chosen = () => true) {
  return spoilable(sample)
    .filter(chosen)
    .reduceRight((input, { path }) => stretch(endpoint, input, path, way) ?? input, sample);
}

export function badRequests(endpoint, sample) {
  return spoilable(sample).flatMap((part) =>
    badValues(part, isInAddress(endpoint, part.path)).map((value) => ({
      label: `${part.path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`,
      input: withPart(sample, part.path, value),
      bad: true,
    })),
  );
}

export function oddRequests(endpoint, sample) {
  const ways = ['largest', 'smallest', 'odd', 'null', 'absent'];
  const together = ways.map((way) => ({ label: `all ${way}`, input: stretchAll(endpoint, sample, way) }));
  const singly = ways.flatMap((way) =>
    spoilable(sample).map(({ path }) => ({
      label: `${path.join('.')} ${way}`,
      input: stretch(endpoint, sample, path, way),
    })),
  );
  const differs = ({ input }) => input && input !== sample;
  return { together: together.filter(differs), singly: singly.filter(differs) };
}
