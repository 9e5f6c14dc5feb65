import { useLanguage } from '../../platform/i18n';
import type { Category } from './queries';

export function useCategoryName() {
  const language = useLanguage();
  return (category: Category) => (language === 'ko' ? category.name : category.englishName);
}
