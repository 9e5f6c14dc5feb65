import type { commonErrorStatuses } from '@mall/core/contract/errors/common';
import type { Language } from '../i18n';

/** A message per language for each code of a contract error table. `{{name}}` reads the error's details. */
export type ErrorStrings<Statuses> = Record<Language, Record<keyof Statuses, string>>;

export const commonErrorStrings: ErrorStrings<typeof commonErrorStatuses & { networkError: unknown }> = {
  ko: {
    networkError: '연결이 원활하지 않아요. 인터넷을 확인하고 다시 시도해 주세요.',
    invalidInput: '입력한 내용을 다시 확인해 주세요.',
    invalidImage: 'JPEG, PNG, WebP 사진만 올릴 수 있어요.',
    unauthenticated: '로그인이 필요해요.',
    forbidden: '이 계정으로는 이용할 수 없어요.',
    notFound: '찾을 수 없어요. 삭제되었거나 주소가 바뀌었을 수 있어요.',
    idempotencyKeyReused: '이미 처리된 요청이에요. 결과를 확인해 주세요.',
    versionConflict: '그사이 내용이 바뀌었어요. 새로 불러온 뒤 다시 시도해 주세요.',
    payloadTooLarge: '용량이 너무 커서 보낼 수 없어요.',
    rateLimited: '너무 자주 시도했어요. 잠시 후 다시 시도해 주세요.',
    internalError: '문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    overloaded: '지금 접속하는 분이 많아요. 잠시 후 다시 시도해 주세요.',
  },
  en: {
    networkError: "We couldn't connect. Check your internet and try again.",
    invalidInput: 'Please check what you entered.',
    invalidImage: 'Only JPEG, PNG and WebP pictures can be uploaded.',
    unauthenticated: 'Please sign in.',
    forbidden: "This isn't available to your account.",
    notFound: "We couldn't find that. It may have been removed or moved.",
    idempotencyKeyReused: 'This request was already handled. Please check the result.',
    versionConflict: 'This has changed in the meantime. Reload it and try again.',
    payloadTooLarge: "That's too large to send.",
    rateLimited: 'Too many attempts. Please try again shortly.',
    internalError: 'Something went wrong. Please try again shortly.',
    overloaded: "We're very busy right now. Please try again shortly.",
  },
};
