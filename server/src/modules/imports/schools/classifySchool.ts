import type {SchoolType} from '@michikusa/core/contract/schools';
import {normalizeSpelling} from './placeNames';
import type {SchoolRow} from './schoolRow';

const TYPE_BY_CODE_PREFIX: Record<string, SchoolType> = {
  B1: 'elementary',
  E1: 'special',
};

const SPECIAL_NAME =
  /(支援|養護|盲|聾|ろう|聾話|聾唖)学校|special|schoolforthe(blind|deaf)/i;
const ELEMENTARY_NAME = /小学校|小$|elementary|primary/i;
const OTHER_SCHOOL_NAME = /学校|高校|大学|(幼稚|保育|こども)園|保育所/;
/** Lists of public facilities name these after the school that houses them. */
const ATTACHED_FACILITY =
  /学校.*(クラブ|学童|児童|放課後|保育|幼稚園|こども園|体育館|運動場|グラウンド|校庭|プール|給食|調理場|センター|ルーム)/;

const CLOSED_NAME = /休校|廃校|閉校|^\(?旧|立\(?旧|跡地?\)?$/;
const CLOSED_STATUS = /^9|廃|休校|閉校|closed/i;
/** Matches a whole note only, because a note may also mention closing days or another school's closure. */
const CLOSED_NOTE =
  /^[(※]?(現在|[\d令和平成元RH年月日度末.]+(から|より|で|に)?)?(休校|廃校|閉校)中?\)?。?$/;

function findTypeInText(text: string): SchoolType | undefined {
  if (SPECIAL_NAME.test(text)) {
    return 'special';
  }
  return ELEMENTARY_NAME.test(text) ? 'elementary' : undefined;
}

/** Decides by the code, then by the name. The type column can be wrong, so it decides only for a bare name such as 桜台. */
export function findSchoolType(row: SchoolRow): SchoolType | undefined {
  if (row.code) {
    return TYPE_BY_CODE_PREFIX[row.code.slice(0, 2)];
  }
  const name = normalizeSpelling(row.name);
  const unannotatedName = name.replace(/\([^()]*内\)/, '');
  if (ATTACHED_FACILITY.test(unannotatedName)) {
    return undefined;
  }
  const typeByName = findTypeInText(unannotatedName);
  if (typeByName || OTHER_SCHOOL_NAME.test(name)) {
    return typeByName;
  }
  const typeText = normalizeSpelling(row.type);
  return TYPE_BY_CODE_PREFIX[typeText.slice(0, 2)] ?? findTypeInText(typeText);
}

export function isSchoolClosed(row: SchoolRow): boolean {
  const closedOn = normalizeSpelling(row.closedOn);
  return (
    (/[1-9]/.test(closedOn) && !closedOn.startsWith('9999')) ||
    CLOSED_STATUS.test(normalizeSpelling(row.status)) ||
    CLOSED_NAME.test(normalizeSpelling(row.name)) ||
    CLOSED_NOTE.test(normalizeSpelling(row.note))
  );
}
