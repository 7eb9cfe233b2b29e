export const DEMO_EVENT_CODE = 'NAGI34';
