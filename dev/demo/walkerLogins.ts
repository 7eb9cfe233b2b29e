export const WALKER_LOGINS = [
  {
    contact: 'walker@example.com',
    description: 'Resident, 72, with over a year of history',
    nickname: 'あさつゆ',
    age: 72,
    affiliation: 'resident',
  },
  {
    contact: 'minor@example.com',
    description: 'Student, 16, too young for draws',
    nickname: 'つばめ',
    age: 16,
    affiliation: 'student',
  },
  {
    contact: 'visitor@example.com',
    description: 'No connection to the city',
    nickname: 'わたりどり',
    age: 45,
    affiliation: 'none',
  },
] as const;
