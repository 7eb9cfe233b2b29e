/** Where the notifications of a walk lead. */
export const ACTIVE_WALK_PATH = 'active-walk';
