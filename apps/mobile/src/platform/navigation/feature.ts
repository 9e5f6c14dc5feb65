import type { Role } from '@mall/core/contract/fields';
import type { ComponentType } from 'react';
import type { ErrorStrings } from '../api';
import type { RouteParams, ScreenProps, TabParams, TabScreenProps } from './routes';

/** A dynamic import of a module whose default export is the component. */
export type ComponentLoader<Props> = () => Promise<{ default: ComponentType<Props> }>;

/** `guest` admits everyone, `member` anyone signed in, and a list admits only those roles. */
export type ScreenAccess = 'guest' | 'member' | readonly Role[];

export interface ScreenDefinition<Props> {
  /** The link, such as `products/:productId`. Other params go in the query string. */
  path: string;
  /** Converts the params that are not strings when they come from a link, such as `{ qty: Number }`. */
  parse?: Record<string, (value: string) => unknown>;
  access: ScreenAccess;
  /** `transparentModal` keeps the previous screen visible and running underneath. */
  presentation?: 'transparentModal';
  /** Makes browsers download the screen soon after start-up, so that it opens offline. */
  preload?: boolean;
  load: ComponentLoader<Props>;
}

/** What a feature adds to the app. Manifests load at start-up, so they import components only lazily. */
export interface Feature {
  screens?: { [Name in keyof RouteParams]?: ScreenDefinition<ScreenProps<Name>> };
  tabs?: { [Name in keyof TabParams]?: ComponentLoader<TabScreenProps<Name>> };
  /** Components that stay mounted above every screen, such as a mini-player or a listener. */
  overlays?: ComponentLoader<object>[];
  errorStrings?: ErrorStrings<object>;
}
