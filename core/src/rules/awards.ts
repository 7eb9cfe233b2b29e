export const SHARE_POINTS = 20;
export const SURVEY_POINTS = 20;
export const MIN_COURSE_POINTS = 30;
export const MIN_SPOT_POINTS = 1;
