import type { accountErrorStatuses } from '@mall/core/contract/errors/accounts';
import type { ErrorStrings } from '../../platform/api';

export const accountErrorStrings: ErrorStrings<typeof accountErrorStatuses> = {
  ko: {
    wrongCredentials: '이메일 또는 비밀번호가 맞지 않아요.',
    wrongPassword: '현재 비밀번호가 맞지 않아요.',
    wrongCode: '인증번호가 맞지 않아요. {{remainingAttempts}}번 더 입력할 수 있어요.',
    codeExpired: '이 인증번호는 더 쓸 수 없어요. 인증번호를 다시 받아 주세요.',
    verificationExpired: '인증한 지 오래됐어요. 휴대폰 번호를 다시 인증해 주세요.',
    resetLinkExpired: '만료되었거나 이미 사용한 링크예요.',
    accountBeingDeleted: '삭제가 진행 중인 계정이에요. 궁금한 점은 고객센터로 문의해 주세요.',
    emailTaken: '이미 가입된 이메일이에요.',
    phoneTaken: '다른 계정에서 쓰고 있는 번호예요. 내 계정이 아니라면 고객센터로 문의해 주세요.',
    lastMerchandiser: 'MD가 한 명은 있어야 해요. 먼저 다른 직원에게 MD 권한을 주세요.',
    smsUnavailable: '문자를 보내지 못했어요. 잠시 후 다시 시도해 주세요.',
  },
  en: {
    wrongCredentials: "The email or password isn't right.",
    wrongPassword: "That isn't your current password.",
    wrongCode: "That code isn't right. Tries left: {{remainingAttempts}}.",
    codeExpired: 'This code no longer works. Please get a new one.',
    verificationExpired: 'Your verification has expired. Please verify your number again.',
    resetLinkExpired: 'This link has expired or was already used.',
    accountBeingDeleted: 'This account is being deleted. Contact customer service if you need help.',
    emailTaken: 'This email already has an account.',
    phoneTaken: "Another account uses this number. If it isn't yours, contact customer service.",
    lastMerchandiser: 'The mall needs one merchandiser. Give someone else the role first.',
    smsUnavailable: "We couldn't send the text. Please try again shortly.",
  },
};
