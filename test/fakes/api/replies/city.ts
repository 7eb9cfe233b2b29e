import {FAKE_AREAS} from '../fixtures';

export const cityReplies = {
  getCity: ({minimumAppVersion}) => ({
    name: 'テスト市',
    nameEn: 'Test City',
    areas: FAKE_AREAS,
    termsVersion: 1,
    isSmsOffered: true,
    welcomePoints: 0,
    minimumAppVersion,
    contact: {department: '健康推進課', phone: null, email: null, hours: null},
    appStoreUrl: null,
    playStoreUrl: null,
  }),

  getLegalTexts: () => ({
    termsVersion: 1,
    terms: '利用規約の本文',
    privacy: 'プライバシーポリシーの本文',
  }),
};
