import {drawsFeature} from './draws';
import type {Feature} from './feature';
import {helpDeskFeature} from './helpDesk';
import {importsFeature} from './imports';
import {reportsFeature} from './reports';
import {settlementFeature} from './settlement';

/** Within a menu section, items appear in this order. */
export const FEATURES: Feature[] = [
  reportsFeature,
  importsFeature,
  drawsFeature,
  settlementFeature,
  helpDeskFeature,
];
