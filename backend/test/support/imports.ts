// Sends lists to the imports.
import { expect } from 'vitest';

export const importFile = (person, endpoint, file, { choices, ...options } = {}) =>
  person.call(endpoint, { file: Buffer.from(file), choices: choices && JSON.stringify(choices), ...options });

/** Saves a file as the screen does, by its preview, and checks that a second time changes nothing. */
export async function importTwice(person, endpoint, file, choices) {
  const { preview, errors } = await importFile(person, endpoint, file, {
    choices,
    dryRun: true,
    withRows: true,
  });
  expect(errors).toEqual([]);
  const first = await importFile(person, endpoint, file, { choices, previewed: preview.fingerprint });
  const rows = first.created + first.updated;
  expect(await importFile(person, endpoint, file, { choices })).toMatchObject({
    errors: [],
    created: 0,
    unchanged: rows,
  });
  return { ...first, preview, said: first.notes.map(({ message }) => message).join('\n') };
}
