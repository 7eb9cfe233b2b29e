export async function openDonationConfirmation(phone, points) {
  await phone.pressButton('ポイントを寄付する');
  await phone
    .getButton(/桜台小学校/)
    .first()
    .click();
  await phone.fillField('寄付するポイント', String(points));
  await phone.pressButton('内容を確認する');
}

export async function openEntryConfirmation(phone, tickets) {
  await phone.pressButton('この賞品に応募する');
  await phone.fillField('使う応募券', String(tickets));
  await phone.pressButton('内容を確認する');
}
