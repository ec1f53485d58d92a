// Style sheets, fonts and pictures. What is at one of these addresses never changes.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { id } from '@pedhi/core/api/fields';
import { and, eq } from 'drizzle-orm';
import { type Response, Router } from 'express';
import { z } from 'zod';
import { found } from '../../db/prepared.ts';
import { storePictures } from '../../db/schema/store.ts';
import { PICTURE_EXTENSIONS } from '../../features/store/store/links.ts';
import type { Services } from '../../services.ts';
import { FONTS, styleSheet } from '../styles.ts';

const pictureAddress = z.object({ businessId: id, id, extension: z.enum(PICTURE_EXTENSIONS) });

function sendAsset(response: Response, type: string, content: string | Buffer): void {
  response
    .type(type)
    .set({
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    })
    .send(content);
}

export function assetRoutes({ db }: Services): Router {
  const { resolve } = createRequire(import.meta.url);
  return Router()
    .get('/styles/:colour.css', ({ params }, response) => {
      const colour = found(/^[0-9a-f]{6}$/i.exec(params.colour) ?? []);
      sendAsset(response, 'css', styleSheet(`#${colour}`));
    })
    .get('/fonts/:file', async ({ params }, response) => {
      const { source, file } = found(FONTS.filter((font) => font.file === params.file));
      sendAsset(response, 'woff2', await readFile(resolve(`@fontsource/${source}/files/${file}`)));
    })
    .get('/pictures/:businessId/:id.:extension', async ({ params }, response) => {
      const wanted = found([pictureAddress.safeParse(params).data]);
      const { content } = found(
        await db
          .select({
            content:
              wanted.extension === PICTURE_EXTENSIONS.large ? storePictures.large : storePictures.small,
          })
          .from(storePictures)
          .where(and(eq(storePictures.businessId, wanted.businessId), eq(storePictures.id, wanted.id))),
      );
      sendAsset(response, wanted.extension, content);
    });
}
