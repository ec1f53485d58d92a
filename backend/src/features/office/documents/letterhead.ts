// Keeps a business's logo and signature.
import type { Letterhead } from '@pedhi/core/api/office/printing';
import { eq } from 'drizzle-orm';
import { letterheadPictures } from '../../../db/schema/letterhead.ts';
import type { Scope } from '../../../db/scope.ts';
import { resizePicture } from '../../store/store/pictures.ts';

export async function getLetterhead({ db }: Scope): Promise<Letterhead> {
  const letterhead: Letterhead = { logo: null, signature: null };
  for (const { kind, webp } of await db.select().from(letterheadPictures))
    letterhead[kind] = `data:image/webp;base64,${webp.toString('base64')}`;
  return letterhead;
}

export async function setLetterheadPicture(
  scope: Scope,
  { kind, file }: { kind: keyof Letterhead; file: Uint8Array },
): Promise<Letterhead> {
  const { small: webp } = await resizePicture(file);
  await scope.db
    .insert(letterheadPictures)
    .values({ kind, webp })
    .onConflictDoUpdate({ target: [letterheadPictures.businessId, letterheadPictures.kind], set: { webp } });
  return getLetterhead(scope);
}

export async function removeLetterheadPicture(
  scope: Scope,
  { kind }: { kind: keyof Letterhead },
): Promise<Letterhead> {
  await scope.db.delete(letterheadPictures).where(eq(letterheadPictures.kind, kind));
  return getLetterhead(scope);
}
