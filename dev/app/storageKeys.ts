export const PHONE_STATE_KEY = 'dev.phone';
export const TOKEN_KEY = 'dev.token';
