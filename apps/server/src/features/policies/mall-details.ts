import type { Settings } from '../../platform/settings.ts';

export function getMallDetails(settings: Settings) {
  return {
    companyName: settings.MALL_COMPANY_NAME,
    representative: settings.MALL_REPRESENTATIVE,
    registrationNumber: settings.MALL_REGISTRATION_NUMBER,
    mailOrderNumber: settings.MALL_MAIL_ORDER_NUMBER,
    address: settings.MALL_ADDRESS,
    privacyOfficer: settings.MALL_PRIVACY_OFFICER ?? settings.MALL_REPRESENTATIVE,
    email: settings.MALL_EMAIL,
    phone: settings.MALL_PHONE,
    serviceHours: settings.MALL_SERVICE_HOURS ?? null,
  };
}
