// Turns screenshots into the small files that the docs keep.
import sharp from 'sharp';
import { PHONE, SHARPNESS } from './visitor.ts';

const MANUAL_HEIGHT = 1040;

export async function saveForManual(screenshot: Buffer, file: string): Promise<void> {
  await sharp(screenshot)
    .resize({ height: MANUAL_HEIGHT })
    .webp({ quality: 70, smartSubsample: true })
    .toFile(file);
}

/** Phone screens in a row, each with round corners and an edge. */
export async function saveSideBySide(screenshots: Buffer[], file: string): Promise<void> {
  const [width, height] = [PHONE.width * SHARPNESS, PHONE.height * SHARPNESS];
  const gap = 56;
  const outline = (paint: string): Buffer =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="2" y="2" width="${width - 4}" height="${height - 4}" rx="44" ${paint}/></svg>`,
    );
  const phones = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([
          { input: outline(''), blend: 'dest-in' },
          { input: outline('fill="none" stroke="#2E3342" stroke-width="4"') },
        ])
        .toBuffer(),
      left: gap + index * (width + gap),
      top: gap,
    })),
  );
  const size = { width: gap + phones.length * (width + gap), height: height + 2 * gap };
  const row = await sharp({ create: { ...size, channels: 3, background: '#030308' } })
    .composite(phones)
    .png()
    .toBuffer();
  await sharp(row).resize({ width: 2600 }).png({ palette: true }).toFile(file);
}
