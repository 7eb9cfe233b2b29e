/** What the main walker typed, or staff typed about them, and no other walker may read. Each value is unique in the database. */
export const PRIVATE_TEXTS = {
  firstContact: 'first-contact@example.com',
  contact: 'current-contact@example.com',
  requestedContact: 'requested-contact@example.com',
  identityCheck: '運転免許証の末尾4821',
  surveyComment: '自宅前の坂に手すりがほしいです。',
  correctionReason: '通院中の誤計測のため',
  adjustmentReason: '窓口で申し出があったため',
  recipientName: '賞品 受取人',
  postalCode: '987-6543',
  address: 'テスト市北区桜坂7-8-9',
  phone: '080-7654-3210',
  trackingNumber: 'TRACK-2468-1357',
};

/** Shown to other walkers in the rankings. */
export const DISPLAYED_TEXTS = {
  nickname: 'あじさい坂',
  soloGroupName: 'わが家の記録',
};

export const PRIZE_DELIVERY = {
  name: PRIVATE_TEXTS.recipientName,
  postalCode: PRIVATE_TEXTS.postalCode,
  address: PRIVATE_TEXTS.address,
  phone: PRIVATE_TEXTS.phone,
};
