/** PostScript names, which are also the file names, so that iOS and Android agree. */
export const FONT_FAMILIES = {
  regular: 'BIZUDPGothic-Regular',
  bold: 'BIZUDPGothic-Bold',
} as const;

/** `maxScale` limits how far the system's text size enlarges each size. */
export const TEXT_SIZES = {
  display: {fontSize: 38, lineHeight: 48, maxScale: 1.1},
  title: {fontSize: 24, lineHeight: 34, maxScale: 1.5},
  header: {fontSize: 19, lineHeight: 26, maxScale: 1.3},
  heading: {fontSize: 18, lineHeight: 26, maxScale: 2},
  body: {fontSize: 16, lineHeight: 26, maxScale: 2},
  strong: {fontSize: 16, lineHeight: 24, maxScale: 2},
  caption: {fontSize: 14, lineHeight: 21, maxScale: 2},
  label: {fontSize: 14, lineHeight: 21, maxScale: 2},
  micro: {fontSize: 12, lineHeight: 16, maxScale: 1},
} as const;
