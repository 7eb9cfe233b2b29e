import {zodResolver} from '@hookform/resolvers/zod';
import {useTranslate, type TranslateFunction} from 'react-admin';
import type {FieldValues, Resolver} from 'react-hook-form';
import type {z} from 'zod';

export type FormSchema<Values extends FieldValues = FieldValues> = z.ZodType<
  Values,
  FieldValues
>;

function describeIssue(
  issue: z.core.$ZodRawIssue,
  translate: TranslateFunction,
): string {
  if (issue.code === 'custom' && issue.params?.rule) {
    return translate(`validation.${issue.params.rule}`, issue.params);
  }
  if ((issue.input ?? '') === '') {
    return translate('validation.required');
  }
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const kind =
      issue.origin === 'string' || issue.origin === 'array'
        ? issue.origin
        : 'number';
    const limit = issue.code === 'too_small' ? issue.minimum : issue.maximum;
    return translate(`validation.${issue.code}.${kind}`, {
      limit: limit.toLocaleString('en'),
    });
  }
  if (
    issue.code === 'invalid_type' &&
    (issue.expected === 'number' || issue.expected === 'int')
  ) {
    return translate(`validation.${issue.expected}`);
  }
  if (
    issue.code === 'invalid_format' &&
    (issue.format === 'email' || issue.format === 'url')
  ) {
    return translate(`validation.${issue.format}`);
  }
  return translate('validation.invalid');
}

/**
 * Validates a form with the contract's schema, in the user's language.
 * A refinement with `params: {rule}` shows the message `validation.<rule>`.
 */
export function useSchemaResolver(schema: FormSchema): Resolver {
  const translate = useTranslate();
  return zodResolver(schema, {error: issue => describeIssue(issue, translate)});
}
