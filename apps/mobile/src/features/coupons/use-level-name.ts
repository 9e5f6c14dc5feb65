import { defineStrings } from '../../platform/i18n';

/** `const getLevelName = useLevelName()`, then `getLevelName('gold')`. */
export const useLevelName = defineStrings('levels', {
  ko: { welcome: '웰컴', silver: '실버', gold: '골드', vip: 'VIP' },
  en: { welcome: 'Welcome', silver: 'Silver', gold: 'Gold', vip: 'VIP' },
});
