import type {Language} from '@michikusa/core/contract/fields';
import type {IsoDate} from '@michikusa/core/rules/calendar';

function createMonthFormatter(locale: string) {
  const format = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  return (month: IsoDate) => format.format(new Date(month));
}

const JAPANESE_TEXTS = {
  hidden: '非表示',
  month: '月',
  fiscalYear: '年度',
  signUps: '新規登録（人）',
  activeWalkers: '歩いた人（人）',
  timeSinceSignUp: '登録からの期間',
  retentionRate: '継続率（%）',
  averageSteps: '1日の平均歩数（歩）',
  ageBand: '年代',
  area: '地区',
  removedArea: '廃止した地区',
  earned: '獲得（ポイント）',
  donated: '寄付（ポイント）',
  expired: '失効（ポイント）',
  school: '学校',
  noSchool: '学校の指定なし',
  donors: '寄付した人（人）',
  course: 'コース',
  event: 'イベント',
  started: '参加（人）',
  completed: '達成（人）',
  question: '質問',
  answer: '回答',
  respondents: '回答者（人）',
  skipped: '無回答',
  youngestAgeBand: '20歳未満',
  oldestAgeBand: '80歳以上',
  formatAgeBand: (decade: number) => `${decade}代`,
  formatMonth: createMonthFormatter('ja-JP'),
  formatFiscalYear: (fiscalYear: string) => `${fiscalYear}年度`,
  formatMonthOffset: (monthCount: number) => `${monthCount}か月後`,
  formatArea: (area: {name: string; nameEn: string | null}) => area.name,
};
export type ReportTexts = typeof JAPANESE_TEXTS;

const ENGLISH_TEXTS: ReportTexts = {
  hidden: 'Hidden',
  month: 'Month',
  fiscalYear: 'Fiscal year',
  signUps: 'Sign-ups',
  activeWalkers: 'Active walkers',
  timeSinceSignUp: 'Time since sign-up',
  retentionRate: 'Still walking (%)',
  averageSteps: 'Average steps a day',
  ageBand: 'Age band',
  area: 'Ward',
  removedArea: 'Removed ward',
  earned: 'Points earned',
  donated: 'Points donated',
  expired: 'Points expired',
  school: 'School',
  noSchool: 'No school named',
  donors: 'Donors',
  course: 'Course',
  event: 'Event',
  started: 'Took part',
  completed: 'Completed',
  question: 'Question',
  answer: 'Answer',
  respondents: 'Respondents',
  skipped: 'No answer',
  youngestAgeBand: 'Under 20',
  oldestAgeBand: '80 and over',
  formatAgeBand: decade => `${decade}s`,
  formatMonth: createMonthFormatter('en-US'),
  formatFiscalYear: fiscalYear => `FY${fiscalYear}`,
  formatMonthOffset: monthCount => `Month ${monthCount}`,
  formatArea: area => area.nameEn ?? area.name,
};

export const REPORT_TEXTS: Record<Language, ReportTexts> = {
  ja: JAPANESE_TEXTS,
  en: ENGLISH_TEXTS,
};
