import {isDeepStrictEqual} from 'node:util';

export function listChangedFields<Fields extends object>(
  previous: Fields,
  current: Fields,
  fieldNames: string[],
): string[] {
  return fieldNames.filter(name => {
    const key = name as keyof Fields;
    return (
      name !== 'version' && !isDeepStrictEqual(previous[key], current[key])
    );
  });
}
