export const CONTENT_ERROR_STATUSES = {
  invalid_image: 400,
  version_conflict: 409,
  image_too_large: 413,
} as const;
