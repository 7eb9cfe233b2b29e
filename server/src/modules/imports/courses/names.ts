import {MAX_IMPORTED_NAME_LENGTH} from '@michikusa/core/contract/staff/imports';
import {cleanLine, truncateText} from '../files/text';

/** Names that map tools and recorders generate, such as `ライン 2`, `無題のレイヤ` and `ACTIVE LOG #3`. */
const GENERATED_NAME =
  /^((無題|名称未設定|untitled).*|(コース|ルート|ライン|線|直線|パス|経路|区間|トラック|レイヤー?|route|course|line|path|tracks?|segment|section|layer|activelog)?[\d#().:_-]*)$/i;

/** Keeps the Japanese half of a bilingual name such as `芝公園／Shiba Park`. */
export function cleanFeatureName(text: string): string {
  const name = cleanLine(text);
  const separatorIndex = name.lastIndexOf('／');
  const suffix = name.slice(separatorIndex + 1);
  const isBilingual =
    separatorIndex > 0 &&
    /[a-z]/i.test(suffix) &&
    !/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(suffix);
  return truncateText(
    isBilingual ? name.slice(0, separatorIndex).trim() : name,
    MAX_IMPORTED_NAME_LENGTH,
  );
}

/** Returns the first of `candidates` that a person chose, or an empty string. */
export function selectCourseName(candidates: string[]): string {
  const isChosen = (name: string) =>
    !GENERATED_NAME.test(name.normalize('NFKC').replace(/\s/g, ''));
  return candidates.map(cleanFeatureName).find(isChosen) ?? '';
}
