// Uploaded pictures. Only a fresh encoding of the pixels is kept, so location data and anything else in the file is lost.
import { MAX_PICTURE_MEGAPIXELS, refuseStore } from '@pedhi/core/api/store/store';
import { eq, type SQL, sql } from 'drizzle-orm';
import { storePictures } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { oneAtATime } from '../../../turns.ts';
import type { PictureSize } from './links.ts';

// Told by the first bytes, so that the readers of other formats, such as SVG, never see an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const LONGEST_DECODING_SECONDS = 20;

function unreadable(): never {
  throw refuseStore.not_a_picture();
}

/** The large size is a JPEG because chat apps show no other kind reliably in a link's preview. */
export async function resizePicture(file: Uint8Array): Promise<Record<PictureSize, Buffer>> {
  if (!JPEG_PNG_OR_WEBP.test(Buffer.from(file.subarray(0, 12)).toString('hex'))) unreadable();
  // Loaded on first use, as it takes 20 MB.
  const { default: sharp } = await import('sharp');
  // No picture is opened twice, and the cache would keep its decoded pixels.
  sharp.cache(false);
  const picture = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(unreadable);
  if (width * height > MAX_PICTURE_MEGAPIXELS * 1_000_000) throw refuseStore.picture_too_large();

  const within = (side: number) =>
    ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;
  const large = await oneAtATime(() =>
    picture
      .resize(within(1200))
      .flatten({ background: 'white' })
      .jpeg({ quality: 84, progressive: true })
      .timeout({ seconds: LONGEST_DECODING_SECONDS })
      .toBuffer()
      .catch(unreadable),
  );
  return { large, small: await sharp(large).resize(within(520)).webp({ quality: 82 }).toBuffer() };
}

/** A column for a select from `products`. */
export const coverPhotoId: SQL<string | null> = sql`(select picture.id from ${storePictures} picture
  where picture.product_id = products.id order by picture.position limit 1)`;

export function photosOf({ db }: Scope, productId: string): Promise<{ id: string; position: number }[]> {
  return db
    .select({ id: storePictures.id, position: storePictures.position })
    .from(storePictures)
    .where(eq(storePictures.productId, productId))
    .orderBy(storePictures.position);
}
