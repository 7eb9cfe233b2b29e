import type {Language} from '@michikusa/core/contract/fields';
import type {Settlement} from '@michikusa/core/contract/staff/settlement';
import type {CsvExport} from '../../http/sendCsv';

const CSV_TEXTS = {
  ja: {
    header: [
      '年度',
      '区分',
      '学校コード',
      '学校名',
      '寄付の受付',
      '寄付した人数',
      '学校指定のポイント',
      'うち自動寄付',
      '目標額（円）',
      '配分額（円）',
    ],
    approved: '確定',
    estimate: '見込み',
    active: '受付中',
    inactive: '停止',
  },
  en: {
    header: [
      'Fiscal year',
      'Status',
      'School code',
      'School',
      'Accepts donations',
      'Supporters',
      'Designated points',
      'Of which standing donations',
      'Target (yen)',
      'Amount (yen)',
    ],
    approved: 'Approved',
    estimate: 'Estimate',
    active: 'Yes',
    inactive: 'No',
  },
};

export function buildSettlementCsv(
  {fiscalYear, approval, lines}: Settlement,
  language: Language,
): CsvExport {
  const texts = CSV_TEXTS[language];
  const state = approval ? 'approved' : 'estimate';
  return {
    fileName: `settlement-${fiscalYear}-${state}.csv`,
    header: texts.header,
    rows: lines.map(line => [
      fiscalYear,
      texts[state],
      line.schoolCode,
      line.schoolName,
      line.isActive ? texts.active : texts.inactive,
      line.supporterCount,
      line.points,
      line.standingPoints,
      line.targetYen,
      line.yen,
    ]),
  };
}
