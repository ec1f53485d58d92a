// A refusal is thrown, so that the transaction rolls back, and is answered as {code, message, details}.
import { z } from 'zod';
import type { Language, Wording } from '../rules/language.ts';

interface Reason extends Wording {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;
}

export const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});
export type RefusalBody = z.infer<typeof refusalBody>;

/** A refusal whose details carry `fields` is shown beside those fields of the form. */
export interface FieldProblem {
  path: string;
  message: string;
}

export class Refusal extends Error {
  readonly code: string;
  readonly reason: Reason & { field?: string };
  readonly details?: object;

  constructor(code: string, reason: Refusal['reason'], details?: object) {
    super(reason.en);
    this.code = code;
    this.reason = reason;
    this.details = details;
  }

  toBody(language: Language): RefusalBody {
    const { field, [language]: message } = this.reason;
    const details = field ? { ...this.details, fields: [{ path: field, message }] } : this.details;
    return { code: this.code, message, details };
  }
}

type Reasons = Record<string, (details: never) => Refusal['reason']>;
type Refusers<Group extends Reasons> = {
  [Code in keyof Group]: (...details: Parameters<Group[Code]>) => Refusal;
};

/** Turns a table of reasons into functions that make refusals. A reason may name the form `field` it is about. */
export function refusals<Group extends Reasons>(group: Group): Refusers<Group> {
  return Object.fromEntries(
    Object.entries(group).map(([code, reason]) => [
      code,
      (details: never) => new Refusal(code, reason(details), details),
    ]),
  ) as unknown as Refusers<Group>;
}

/** Refusals that any endpoint may give. A feature's own are declared beside its endpoints. */
export const refuse = refusals({
  bad_input: ({ fields }: { fields: FieldProblem[] }) => {
    const causes = fields.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join(' ');
    return { status: 400, en: causes, hi: causes };
  },
  unreadable_request: () => ({
    status: 400,
    en: 'The request could not be read. Send a JSON object.',
    hi: 'अनुरोध पढ़ा नहीं जा सका। JSON ऑब्जेक्ट भेजें।',
  }),
  bad_cursor: () => ({
    status: 400,
    en: 'That cursor is not from this list. Start from the first page.',
    hi: 'यह कर्सर इस सूची का नहीं है। पहले पेज से शुरू करें।',
  }),
  bad_replay_key: () => ({
    status: 400,
    en: 'An Idempotency-Key has at most 200 characters.',
    hi: 'Idempotency-Key में अधिकतम 200 अक्षर हो सकते हैं।',
  }),
  business_needed: () => ({
    status: 400,
    en: 'Name the business by its id in the X-Business-Id header.',
    hi: 'X-Business-Id हेडर में व्यापार की id दें।',
  }),
  whole_quantity_needed: ({ name }: { name: string }) => ({
    status: 400,
    en: `${name} is counted in whole units. Only weights, volumes and lengths take decimals.`,
    hi: `${name} की मात्रा पूरी संख्या में लिखें। दशमलव सिर्फ़ वज़न और नाप में चलता है।`,
  }),
  discount_too_large: () => ({
    status: 400,
    en: 'A discount cannot be more than the amount it comes off.',
    hi: 'छूट उस रकम से ज़्यादा नहीं हो सकती जिस पर वह दी जा रही है।',
  }),
  total_too_large: () => ({
    status: 400,
    en: 'One document can come to at most ₹1,000 crore.',
    hi: 'एक दस्तावेज़ अधिकतम ₹1,000 करोड़ का हो सकता है।',
  }),
  not_signed_in: () => ({ status: 401, en: 'Please sign in again.', hi: 'कृपया फिर से साइन इन करें।' }),
  not_a_member: () => ({
    status: 403,
    en: 'You are not a member of this business.',
    hi: 'आप इस व्यापार के सदस्य नहीं हैं।',
  }),
  role_forbids: () => ({
    status: 403,
    en: 'Your role does not allow this. Ask the Owner.',
    hi: 'आपकी भूमिका में इसकी अनुमति नहीं है। मालिक से पूछें।',
  }),
  app_not_installed: () => ({
    status: 403,
    en: 'This needs an app that is not installed. The Owner can install it from the App Shop.',
    hi: 'इसके लिए ज़रूरी ऐप इंस्टॉल नहीं है। मालिक उसे ऐप शॉप से इंस्टॉल कर सकते हैं।',
  }),
  not_found: () => ({
    status: 404,
    en: 'That record was not found in this business.',
    hi: 'यह रिकॉर्ड इस व्यापार में नहीं मिला।',
  }),
  no_such_endpoint: () => ({
    status: 404,
    en: 'There is nothing at this address.',
    hi: 'इस पते पर कुछ नहीं है।',
  }),
  already_exists: () => ({
    status: 409,
    en: 'That record has been saved already.',
    hi: 'यह रिकॉर्ड पहले ही सेव हो चुका है।',
  }),
  changed_meanwhile: (_details: { current: object }) => ({
    status: 409,
    en: 'This was changed after you opened it. Check it and try again.',
    hi: 'आपके खोलने के बाद यह बदल गया है। इसे जाँचकर फिर कोशिश करें।',
  }),
  replay_key_reused: (_details: { reply: unknown }) => ({
    status: 409,
    en: 'That Idempotency-Key was used for a different request.',
    hi: 'यह Idempotency-Key किसी दूसरे अनुरोध में इस्तेमाल हो चुकी है।',
  }),
  too_large: ({ megabytes }: { megabytes: number }) => ({
    status: 413,
    en: `That is too large. The limit is ${megabytes} MB.`,
    hi: `यह बहुत बड़ा है। सीमा ${megabytes} MB है।`,
  }),
  nested_too_deeply: ({ levels }: { levels: number }) => ({
    status: 413,
    en: `The request is nested too deeply. The limit is ${levels} levels.`,
    hi: `अनुरोध में बहुत ज़्यादा परतें हैं। सीमा ${levels} परतों की है।`,
  }),
  too_many_values: ({ values }: { values: number }) => ({
    status: 413,
    en: `The request holds too many values. The limit is ${values}.`,
    hi: `अनुरोध में बहुत ज़्यादा मान हैं। सीमा ${values} है।`,
  }),
  too_many_requests: ({ seconds }: { seconds: number }) => {
    const [minutes, hours] = [Math.ceil(seconds / 60), Math.ceil(seconds / 3600)];
    const wait =
      minutes > 90
        ? { en: `${hours} hours`, hi: `${hours} घंटे` }
        : { en: `${minutes} min`, hi: `${minutes} मिनट` };
    return {
      status: 429,
      en: `Too many tries. Try again in ${wait.en}.`,
      hi: `बहुत ज़्यादा कोशिशें हो गईं। ${wait.hi} बाद फिर कोशिश करें।`,
    };
  },
  busy: (_wait: { seconds: number }) => ({
    status: 429,
    en: 'Pedhi is busy with other work, so this was not done. Try again in a moment.',
    hi: 'Pedhi दूसरे काम में व्यस्त है, इसलिए यह काम नहीं हुआ। थोड़ी देर में फिर कोशिश करें।',
  }),
  server_fault: () => ({
    status: 500,
    en: 'Something went wrong on the server. Please try again.',
    hi: 'सर्वर पर कुछ गड़बड़ हुई। कृपया फिर कोशिश करें।',
  }),
});
