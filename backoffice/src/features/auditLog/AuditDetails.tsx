import type {AuditRecord} from '@michikusa/core/contract/staff/auditLog';
import {useTranslate} from 'react-admin';
import {SecondaryText} from '../../components/textParts';

/** Labels come from `auditDetails.<key>`, and enumerated values from `values.<key>.<value>`. */
export function AuditDetails({details}: Pick<AuditRecord, 'details'>) {
  const translate = useTranslate();

  function translateOrKeep(namespace: string, text: string): string {
    const key = `${namespace}.${text}`;
    const translation = translate(key);
    return translation === key ? text : translation;
  }

  function formatValue(key: string, value: unknown): string {
    if (key === 'changedFields') {
      return String(value)
        .split(',')
        .map(name => translateOrKeep('fields', name))
        .join(', ');
    }
    return translateOrKeep(
      typeof value === 'boolean' ? 'ra.boolean' : `values.${key}`,
      String(value),
    );
  }

  return Object.entries(details)
    .filter(([, value]) => value !== null && value !== '')
    .map(([key, value]) => (
      <SecondaryText key={key}>
        {translateOrKeep('auditDetails', key)}: {formatValue(key, value)}
      </SecondaryText>
    ));
}
