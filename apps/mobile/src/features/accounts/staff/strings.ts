import { defineStrings } from '../../../platform/i18n';

export const useMemberStrings = defineStrings('members', {
  ko: {
    search: '이름, 이메일, 휴대폰 번호(뒤 4자리)',
    role: '권한',
    roles: { member: '회원', consultant: '상담원', merchandiser: 'MD' },
    roleDescriptions: {
      member: '운영 콘솔을 쓸 수 없어요.',
      consultant: '상담과 문의에 답하고 회원과 주문을 조회해요.',
      merchandiser: '상품, 방송, 쿠폰, 배송과 직원 권한까지 관리해요.',
    },
    level: '등급',
    joined: '가입일',
    deletionRequested: '{{date}}에 데이터 삭제를 요청한 회원이에요.',
    changeRole: '권한 변경',
    changeRoleMessage: '로그인한 모든 기기에 바로 적용돼요.',
    viewOrders: '주문 보기',
    releasePhone: '휴대폰 번호 해제',
    releasePhoneMessage:
      '번호의 주인이 바뀐 것을 확인했을 때만 해제해 주세요. 새 주인은 이 번호로 가입할 수 있고, 이 회원은 이메일로 계속 로그인할 수 있어요.',
    consents: '동의 내역',
    grantedAt: '{{time}} 동의',
    withdrawnAt: '{{date}} 철회',
  },
  en: {
    search: 'Name, email, number or last 4 digits',
    role: 'Role',
    roles: { member: 'Member', consultant: 'Consultant', merchandiser: 'Merchandiser' },
    roleDescriptions: {
      member: 'Has no access to the staff console.',
      consultant: 'Answers chats and inquiries, and looks up members and orders.',
      merchandiser: 'Also manages products, broadcasts, coupons, shipping and staff roles.',
    },
    level: 'Level',
    joined: 'Joined',
    deletionRequested: 'This member requested deletion on {{date}}.',
    changeRole: 'Change role',
    changeRoleMessage: 'It applies at once on every signed-in device.',
    viewOrders: 'View orders',
    releasePhone: 'Release number',
    releasePhoneMessage:
      'Do this only after confirming that the number has a new owner. They can then sign up with it, and this member still signs in by email.',
    consents: 'Consents',
    grantedAt: 'Agreed {{time}}',
    withdrawnAt: 'Withdrawn {{date}}',
  },
});
