// Spaces, dashes of any width, and the invisible direction marks that address books put around a number.
const PHONE_SEPARATORS = /[\s().\u200b-\u200f\u202a-\u202e\u2010-\u2015\u2212-]/g;
const KOREA_COUNTRY_CODE = /^(?:\+|00)?820?/;

/** Every Korean mobile number in service: the 011 to 019 prefixes were retired. */
export const MOBILE_NUMBER_PATTERN = /^010\d{8}$/;

/** Returns the national form, such as `01012345678`. Other characters stay, so that validation refuses them. */
export function normalizePhoneNumber(text: string): string {
  return text.normalize('NFKC').replace(PHONE_SEPARATORS, '').replace(KOREA_COUNTRY_CODE, '0');
}

/** NFKC turns the full-width letters of some keyboards into ASCII. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}
