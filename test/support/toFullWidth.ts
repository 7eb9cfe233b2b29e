const FULL_WIDTH_OFFSET = 0xfee0;

/** `text` as a Japanese keyboard types it in full-width mode. */
export function toFullWidth(text) {
  return text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}
