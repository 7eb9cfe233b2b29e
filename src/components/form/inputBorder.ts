export function getInputBorderClass(
  isFocused: boolean,
  isInvalid: boolean,
): string {
  if (isInvalid) {
    return 'border-2 border-red-500';
  }
  return isFocused ? 'border-2 border-violet-500' : 'border border-stroke';
}
