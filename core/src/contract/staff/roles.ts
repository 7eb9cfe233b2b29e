export const ADMINISTRATOR_ROLES = ['administrator'] as const;
export const PUBLISHING_ROLES = ['administrator', 'editor'] as const;
export const HELP_DESK_ROLES = ['administrator', 'helpDesk'] as const;
