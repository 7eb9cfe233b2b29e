import {clickButton, clickLink, fillFields} from './backoffice';
import {expect} from './browserTest';

/** Starts and ends on a year's settlement page. */
export async function submitPlan(page, values) {
  await clickLink(page, '予算と目標');
  await expect(page.getByText('換算率と上限')).toBeVisible();
  await fillFields(page, values);
  await clickButton(page, '保存');
  await expect(
    page.getByRole('heading', {name: '学校ごとの配分'}),
  ).toBeVisible();
}

export async function confirmApproval(page) {
  await clickButton(page, '精算を承認');
  await clickButton(page, '承認して確定する');
}
