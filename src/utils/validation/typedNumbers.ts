import {
  parseTypedDecimal,
  parseTypedInteger,
} from '@michikusa/core/rules/typedText';
import {z} from 'zod';

// Pipe these into the contract's schema, so that a field's limits are declared once. NaN fails every number schema.
export const typedIntegerSchema = z
  .string()
  .transform(text => parseTypedInteger(text) ?? NaN);
export const typedDecimalSchema = z
  .string()
  .transform(text => parseTypedDecimal(text) ?? NaN);
