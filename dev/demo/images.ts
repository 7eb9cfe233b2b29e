import sharp from 'sharp';
import type {ServerContext} from '../../server/src/context';

/** Stores a picture drawn on a 400 by 200 SVG canvas, and returns its id. */
export async function insertIllustration(
  {db, clock}: ServerContext,
  svgContent: string,
): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="500" viewBox="0 0 400 200">${svgContent}</svg>`;
  const content = await sharp(Buffer.from(svg)).png().toBuffer();
  const image = await db
    .insertInto('images')
    .values({contentType: 'image/png', content, createdAt: clock.now()})
    .returning('id')
    .executeTakeFirstOrThrow();
  return image.id;
}
