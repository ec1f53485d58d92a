// Words a failed check for the person who typed the value, the same in a form and in the server's answer.
import type { z } from 'zod';
import type { Language, Wording } from '../rules/language.ts';
import { refuse } from './refusals.ts';

const MOST_PROBLEMS = 10;

/** The options of a `.refine` whose failure reads as `wording`. */
export function problem(wording: Wording, path?: string): { params: { wording: Wording }; path?: string[] } {
  return { params: { wording }, path: path ? [path] : undefined };
}

const REQUIRED: Wording = { en: 'This is required.', hi: 'यह भरना ज़रूरी है।' };

function wordIssue(issue: z.core.$ZodRawIssue): Wording {
  if (issue.code === 'custom' && issue.params?.wording) return issue.params.wording as Wording;
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array')
        return { en: `Add at least ${issue.minimum}.`, hi: `कम से कम ${issue.minimum} जोड़ें।` };
      if (issue.origin === 'string')
        return { en: `Use at least ${issue.minimum} characters.`, hi: `कम से कम ${issue.minimum} अक्षर लिखें।` };
      return issue.inclusive
        ? { en: `Enter ${issue.minimum} or more.`, hi: `${issue.minimum} या उससे ज़्यादा लिखें।` }
        : { en: `Enter more than ${issue.minimum}.`, hi: `${issue.minimum} से ज़्यादा लिखें।` };
    case 'too_big':
      if (issue.origin === 'array')
        return { en: `At most ${issue.maximum} are allowed.`, hi: `अधिकतम ${issue.maximum} हो सकते हैं।` };
      if (issue.origin === 'string')
        return { en: `Use at most ${issue.maximum} characters.`, hi: `अधिकतम ${issue.maximum} अक्षर लिखें।` };
      return { en: `Enter ${issue.maximum} or less.`, hi: `${issue.maximum} या उससे कम लिखें।` };
    case 'invalid_value':
      return {
        en: `Choose one of: ${issue.values.join(', ')}.`,
        hi: `इनमें से एक चुनें: ${issue.values.join(', ')}।`,
      };
    case 'invalid_type':
      if (issue.expected === 'int') return { en: 'Enter a whole number.', hi: 'पूरी संख्या लिखें।' };
      if (issue.expected === 'number')
        return { en: 'Enter a number, such as 12 or 12.50.', hi: 'संख्या लिखें, जैसे 12 या 12.50।' };
      return {
        en: `This must be of type ${issue.expected}.`,
        hi: `इसका प्रकार ${issue.expected} होना चाहिए।`,
      };
    case 'invalid_format':
      if (issue.format === 'email')
        return {
          en: 'Enter an email address such as name@example.com.',
          hi: 'ईमेल पता लिखें, जैसे name@example.com।',
        };
      if (issue.format === 'date')
        return { en: 'Give a real date as YYYY-MM-DD.', hi: 'सही तारीख YYYY-MM-DD रूप में दें।' };
      if (issue.format === 'guid') return { en: 'This is not an id.', hi: 'यह सही id नहीं है।' };
      return {
        en: `This is not in the right form (${issue.format}).`,
        hi: `यह सही रूप में नहीं है (${issue.format})।`,
      };
    default:
      return { en: 'This value is not allowed.', hi: 'यह मान सही नहीं है।' };
  }
}

/** Parse options that word every problem in one language. */
export function inLanguage(language: Language): { error: z.core.$ZodErrorMap } {
  return { error: (issue) => wordIssue(issue)[language] };
}

/** The cleaned value, or a refusal that names each wrong field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  language: Language,
): z.output<Schema> {
  const result = schema.safeParse(value, inLanguage(language));
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MOST_PROBLEMS);
  throw refuse.bad_input({ fields: issues.map(({ path, message }) => ({ path: path.join('.'), message })) });
}
