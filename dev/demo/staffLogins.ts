const PASSWORD = 'michikusa-dev-password';

export const STAFF_LOGINS = [
  {email: 'admin@example.com', password: PASSWORD, role: 'administrator'},
  {email: 'editor@example.com', password: PASSWORD, role: 'editor'},
  {email: 'helpdesk@example.com', password: PASSWORD, role: 'helpDesk'},
] as const;
