import {defineRoutes} from '@michikusa/core/contract/route';
import {z} from 'zod';

// Loose on purpose: the handlers answer a mistyped field with the form and a message beside it.
const typedFieldSchema = z.string().max(254);

export const pageRoutes = defineRoutes({
  getTerms: {
    method: 'GET',
    path: '/terms',
    summary:
      'The terms of use as a web page. `?lang=ja` or `?lang=en` overrides Accept-Language',
    access: 'public',
  },
  getPrivacy: {
    method: 'GET',
    path: '/privacy',
    summary: 'The privacy policy as a web page',
    access: 'public',
  },
  getAccountDeletion: {
    method: 'GET',
    path: '/account-deletion',
    summary: 'A web page that deletes an account without the app',
    access: 'public',
  },
  requestDeletionCode: {
    method: 'POST',
    path: '/account-deletion',
    summary: "The page's first form: send a one-time code",
    access: 'public',
    body: z.object({contact: typedFieldSchema}),
  },
  confirmDeletion: {
    method: 'POST',
    path: '/account-deletion/confirm',
    summary: "The page's second form: check the code and delete the account",
    access: 'public',
    body: z.object({
      contact: typedFieldSchema,
      code: typedFieldSchema,
      isConfirmed: z.stringbool().default(false),
    }),
  },
  getStylesheet: {
    method: 'GET',
    path: '/pages.css',
    summary: "The public pages' stylesheet",
    access: 'public',
  },
});

export const PAGE_NAMES = ['terms', 'privacy', 'accountDeletion'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

export const PAGE_PATHS: Record<PageName, string> = {
  terms: pageRoutes.getTerms.path,
  privacy: pageRoutes.getPrivacy.path,
  accountDeletion: pageRoutes.getAccountDeletion.path,
};
