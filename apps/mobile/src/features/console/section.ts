import type { Role } from '@mall/core/contract/fields';
import type { Language } from '../../platform/i18n';
import type { ComponentLoader } from '../../platform/navigation/feature';
import type { IconComponent } from '../../ui/icon';

/** In menu order. */
export const sectionGroups = [
  'overview',
  'orders',
  'support',
  'catalog',
  'broadcasting',
  'marketing',
  'administration',
] as const;

type LocalizedText = Record<Language, string>;

/** One entry of the console's menu. */
export interface ConsoleSection {
  /** The link is `/staff/<name>`, and `/staff/<name>/<id>` for a record. */
  name: string;
  group: (typeof sectionGroups)[number];
  roles: readonly Exclude<Role, 'member'>[];
  icon: IconComponent;
  title: LocalizedText;
  /** The name of the server's queue whose count the menu shows. */
  queue?: string;
  /** How the staff log words this section's routes, by operationId. */
  logActions?: Record<string, LocalizedText>;
  load: ComponentLoader<object>;
}

declare module '../../platform/navigation/feature' {
  interface Feature {
    consoleSections?: ConsoleSection[];
  }
}
