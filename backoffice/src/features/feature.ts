import type {RouteDefinition, StaffRole} from '@michikusa/core/contract/route';
import {createContext, type ComponentType} from 'react';
import type {ResourceProps} from 'react-admin';
import type {Translations} from '../i18n/i18nProvider';

/** Every other page redirects here until the city settings are saved. */
export const SETUP_PATH = '/setup';

export const MENU_SECTIONS = [
  'overview',
  'content',
  'giving',
  'support',
  'administration',
] as const;

export interface MenuItem {
  section: (typeof MENU_SECTIONS)[number];
  path: string;
  /** A translation key. */
  label: string;
  icon: ComponentType;
  roles: readonly StaffRole[];
}

/** `list` follows `contract/staff/lists`; `get`, `update` and `delete` take an `id` path parameter. */
export type ResourceRoutes = Partial<
  Record<'list' | 'get' | 'create' | 'update' | 'delete', RouteDefinition>
>;

/** A react-admin resource. Its routes' access policies decide which roles may open its pages. */
export interface FeatureResource extends ResourceProps {
  routes: ResourceRoutes;
}

interface FeaturePage {
  path: string;
  component: ComponentType;
  roles: readonly StaffRole[];
}

/**
 * Adds to another feature's resource: `listActions` are buttons in the header of its list,
 * and `editPanels` sit above its edit form, where `useRecordContext` gives the record.
 */
export interface ResourceExtension {
  resource: string;
  slot: 'listActions' | 'editPanels';
  component: ComponentType;
  roles: readonly StaffRole[];
}

export interface Feature {
  /**
   * Deeply merged with every other feature's. Shared namespaces: `errors.<code>`,
   * `auditActions.<resource>.<verb>`, `auditDetails.<key>`, `values.<key>.<value>`
   * and `resources.<name>`.
   */
  translations: Translations;
  menuItems?: MenuItem[];
  resources?: FeatureResource[];
  pages?: FeaturePage[];
  /** Pages that need no sign-in. */
  publicPages?: Omit<FeaturePage, 'roles'>[];
  extensions?: ResourceExtension[];
}

export const FeaturesContext = createContext<Feature[]>([]);
