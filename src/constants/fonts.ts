/** PostScript names, which are also the file names, so that iOS and Android agree. */
export const FONT_FAMILIES = {
  regular: 'BIZUDPGothic-Regular',
  bold: 'BIZUDPGothic-Bold',
} as const;
