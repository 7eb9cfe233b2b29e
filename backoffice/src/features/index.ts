import {auditLogFeature} from './auditLog';
import {citySettingsFeature} from './citySettings';
import {drawsFeature} from './draws';
import type {Feature} from './feature';
import {helpDeskFeature} from './helpDesk';
import {importsFeature} from './imports';
import {publishingFeature} from './publishing';
import {reconciliationFeature} from './reconciliation';
import {reportsFeature} from './reports';
import {settlementFeature} from './settlement';
import {staffFeature} from './staff';

/** Within a menu section, items appear in this order. */
export const FEATURES: Feature[] = [
  reportsFeature,
  publishingFeature,
  importsFeature,
  drawsFeature,
  settlementFeature,
  reconciliationFeature,
  helpDeskFeature,
  citySettingsFeature,
  staffFeature,
  auditLogFeature,
];
