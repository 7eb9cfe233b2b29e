import {TEST_NOW, TEST_TODAY} from '../../manualClock';
import {FAKE_IMAGE_URL, FAKE_RECORD_ID, FAKE_SCHOOLS} from '../fixtures';

const [SCHOOL] = FAKE_SCHOOLS;
const RECIPIENT = {schoolId: SCHOOL.id, schoolName: SCHOOL.name};
const AMOUNTS = {points: 200, tickets: 2, yen: 20};
const REPORT = {
  ...RECIPIENT,
  id: FAKE_RECORD_ID,
  fiscalYear: 2025,
  title: '図書室に本が届きました',
  body: '図鑑を20冊そろえました。',
  imageUrl: FAKE_IMAGE_URL,
  photos: [{imageId: FAKE_RECORD_ID, caption: '新しい本棚'}],
  publishedAt: TEST_NOW,
};

export const impactReplies = {
  getSchoolPage: {
    ...SCHOOL,
    isActive: true,
    fiscalYear: 2026,
    pointsPerYen: 10,
    isOverBudget: false,
    estimatedYen: 3000,
    targetYen: 10_000,
    points: 30_000,
    ownPoints: AMOUNTS.points,
    supporterCount: 40,
    settledYears: [{fiscalYear: 2025, yen: 12_000}],
    reports: [REPORT],
  },
  getSchoolReport: REPORT,
  listGivingYears: {
    years: [
      {
        ...AMOUNTS,
        fiscalYear: 2026,
        isSettled: false,
        recipients: [{...RECIPIENT, points: AMOUNTS.points, settledYen: null}],
        reports: [],
      },
    ],
  },
  listDonations: {
    donations: [
      {
        ...AMOUNTS,
        id: FAKE_RECORD_ID,
        date: TEST_TODAY,
        schoolName: SCHOOL.name,
        isStanding: false,
      },
    ],
    nextCursor: null,
  },
  getStandingDonation: {isEnabled: false, school: null},
};
