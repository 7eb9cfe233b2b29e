import {FAKE_IMAGE_URL, FAKE_RECORD_ID} from '../fixtures';

const NOTICE = {
  id: FAKE_RECORD_ID,
  title: '遊歩道の工事',
  excerpt: '来週から始まります。',
  body: '来週から始まります。迂回路をご利用ください。',
  imageUrl: FAKE_IMAGE_URL,
  publishedAt: '2026-10-13T00:00:00.000Z',
  isRead: false,
};

export const noticeReplies = {
  listNotices: {notices: [NOTICE], unreadCount: 1, nextCursor: null},
  getNotice: NOTICE,
  markNoticeRead: {},
};
