import { api } from '../../../platform/api';
import { getLanguage } from '../../../platform/i18n';

export async function sendCode(phone: string) {
  const sentCode = await api.post('/api/phone-verifications', { body: { phone, language: getLanguage() } });
  return { ...sentCode, phone };
}

export type SentCode = Awaited<ReturnType<typeof sendCode>>;
