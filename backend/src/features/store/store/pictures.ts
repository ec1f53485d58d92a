// Uploaded pictures. Only a fresh encoding of the pixels is kept, so location data and anything else in the file is lost.
import { MAX_PICTURE_MEGAPIXELS, refuseStore } from '@pedhi/core/api/store/store';
import { eq, type SQL, sql } from 'drizzle-orm';
import { products } from '../../../db/schema/products.ts';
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

/** A size or colour with no photos of its own shows another's, of the same colour if there is one. */
const borrowedCover = sql`(select picture.id from ${products} other
  join ${storePictures} picture on picture.product_id = other.id where other.style_id = products.style_id
  order by lower(other.colour) is distinct from lower(products.colour), other.choice_position, picture.position limit 1)`;

/** A column for a select from `products`. */
export const coverPhotoId: SQL<string | null> = sql`coalesce((select picture.id from ${storePictures} picture
  where picture.product_id = products.id order by picture.position limit 1),
  case when products.style_id is not null then ${borrowedCover} end)`;

export function photosOf(
  { db }: Scope,
  productId: string | SQL,
): Promise<{ id: string; position: number }[]> {
  return db
    .select({ id: storePictures.id, position: storePictures.position })
    .from(storePictures)
    .where(eq(storePictures.productId, productId))
    .orderBy(storePictures.position);
}

/** The photos that shoppers see of a product: those that its cover is the first of. */
export async function galleryOf(
  scope: Scope,
  { photoId }: { photoId: string | null },
): Promise<{ id: string }[]> {
  if (!photoId) return [];
  return photosOf(
    scope,
    sql`(select cover.product_id from ${storePictures} cover where cover.id = ${photoId})`,
  );
}
