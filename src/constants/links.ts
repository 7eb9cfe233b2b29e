export const LINK_PREFIX = 'michikusa://';
