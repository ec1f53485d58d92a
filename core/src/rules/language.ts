// The languages Pedhi speaks, and a sentence written in all of them.
export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Wording = Record<Language, string>;
