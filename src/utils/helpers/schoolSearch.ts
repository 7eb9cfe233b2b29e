import type {School} from '@michikusa/core/contract/schools';
import {normalizeSearchText} from '@michikusa/core/rules/typedText';

/** The schools whose name, reading or ward contains every word of `query`. */
export function searchSchools<Item extends School>(
  schools: Item[],
  query: string,
  getWardName = (ward: string) => ward,
): Item[] {
  const words = query.split(/\s+/).map(normalizeSearchText);
  return schools.filter(({name, nameKana, ward}) => {
    const wardNames = ward ? [ward, getWardName(ward)] : [];
    const fields = [name, nameKana ?? '', ...wardNames].map(
      normalizeSearchText,
    );
    return words.every(word => fields.some(field => field.includes(word)));
  });
}
