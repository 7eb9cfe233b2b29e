import {ApiError} from '@michikusa/core/contract/errors';
import {
  IMAGE_FORMATS,
  MAX_IMAGE_MEGAPIXELS,
} from '@michikusa/core/contract/staff/images';
import sharp from 'sharp';

const MAX_EDGE_PIXELS = 1280;

// No upload is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new ApiError(
    'invalid_image',
    `The body is not a readable image in one of: ${IMAGE_FORMATS.join(', ')}`,
  );
}

/** Re-encodes an upload upright and at phone size. The output carries no metadata, so no GPS position either. */
export async function encodeImage(upload: unknown) {
  if (!Buffer.isBuffer(upload) || upload.length === 0) {
    throwInvalidImage();
  }
  const image = sharp(upload, {limitInputPixels: false, failOn: 'error'});
  // Reads only the header, so an over-compressed file is refused before it is decoded.
  const {format, width, height} = await image
    .metadata()
    .catch(throwInvalidImage);
  if (!IMAGE_FORMATS.includes(format)) {
    throwInvalidImage();
  }
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      'image_too_large',
      `${width}x${height} exceeds ${MAX_IMAGE_MEGAPIXELS} megapixels`,
      {maxMegapixels: MAX_IMAGE_MEGAPIXELS},
    );
  }
  const content = await image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .webp()
    .toBuffer()
    .catch(throwInvalidImage);
  return {contentType: 'image/webp', content};
}
