import type {Ranking, RankingEntry} from '@michikusa/core/contract/rankings';

const jsonByEntries = new WeakMap<RankingEntry[], string>();

/** `JSON.stringify`, except that a list shared by many replies is encoded once. */
export function serializeRanking({entries, ...otherFields}: Ranking): string {
  const entriesJson = jsonByEntries.get(entries) ?? JSON.stringify(entries);
  jsonByEntries.set(entries, entriesJson);
  const otherMembersJson = JSON.stringify(otherFields).slice(1, -1);
  return `{${otherMembersJson},"entries":${entriesJson}}`;
}
