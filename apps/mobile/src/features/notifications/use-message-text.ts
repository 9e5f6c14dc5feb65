import { isMessageKey, notificationMessages } from '@mall/core/notifications/messages';
import type { MessageDefinition, MessageText } from '@mall/core/notifications/types';
import { useCallback } from 'react';
import { useLanguage } from '../../platform/i18n';
import { useFormat, type Formatters } from '../../ui/format';
import { useNotificationStrings } from './strings';

type MessageParams = Partial<Record<string, string | number | Date>>;

function interpolateParams(template: string, params: MessageParams, format: Formatters): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => {
    const value = params[name];
    if (value === undefined) return '';
    if (name.endsWith('Won')) return format.won(Number(value));
    if (name.endsWith('At')) return `${format.day(new Date(value))} ${format.time(new Date(value))}`;
    return String(value);
  });
}

/** Returns the function that renders a message in the reader's language. */
export function useMessageText() {
  const t = useNotificationStrings();
  const language = useLanguage();
  const format = useFormat();

  return useCallback(
    ({ message, params }: { message: string; params: MessageParams }): MessageText => {
      if (!isMessageKey(message)) return { title: t('unknown.title'), body: t('unknown.body') };
      const definition: MessageDefinition = notificationMessages[message];
      const title = interpolateParams(definition[language].title, params, format);
      const body = interpolateParams(definition[language].body, params, format);
      if (!definition.isMarketing) return { title, body };
      return { title: t('advertisement', { title }), body: `${body}\n${t('optOutHint')}` };
    },
    [t, language, format],
  );
}
