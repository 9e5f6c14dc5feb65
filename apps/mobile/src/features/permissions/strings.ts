import { defineStrings } from '../../platform/i18n';

export const usePermissionStrings = defineStrings('permissions', {
  ko: {
    title: '앱 접근 권한',
    firstRun: '필수: 기기 및 앱 기록\n선택: 알림, 카메라, 사진, 연락처, 생체 인증',
    showReasons: '자세히 보기',
    dismiss: '확인했어요',
    required: '필수',
    optional: '선택',
    optionalNote: '처음 필요할 때 물어요. 허용하지 않아도 온샵을 쓸 수 있어요.',
    openSettings: '기기 설정 열기',
    browserSettings: '브라우저의 사이트 설정에서 바꿀 수 있어요.',
    state: { granted: '허용', denied: '꺼짐', undetermined: '묻기 전', unavailable: '지원 안 함' },
    deviceHistory: {
      name: '기기 및 앱 기록',
      reason: '오류 확인, 최적화와 통계에 써요. 메시지 내용과 개인정보는 보내지 않아요.',
    },
    notifications: { name: '알림', reason: '방송, 배송, 답변 소식을 알려요. 꺼도 알림함에서 볼 수 있어요.' },
    camera: { name: '카메라', reason: '리뷰와 상담에 쓸 사진을 찍어요. 꺼도 글은 보낼 수 있어요.' },
    photoLibrary: { name: '사진', reason: '리뷰와 상담에 사진을 첨부해요. 고른 사진만 읽어요.' },
    contacts: { name: '연락처', reason: '선물 받을 분을 골라요. 꺼도 직접 입력할 수 있어요.' },
    biometrics: { name: '생체 인증', reason: '지문이나 얼굴로 로그인해요. 꺼도 비밀번호를 쓸 수 있어요.' },
  },
  en: {
    title: 'App permissions',
    firstRun:
      'Required: device and app history\nOptional: notifications, camera, photos, contacts, biometrics',
    showReasons: 'Why we ask',
    dismiss: 'Got it',
    required: 'Required',
    optional: 'Optional',
    optionalNote: 'We ask for each when it is first needed. OnShop works without them.',
    openSettings: 'Open device settings',
    browserSettings: "Change this in your browser's site settings.",
    state: { granted: 'Allowed', denied: 'Off', undetermined: 'Not asked', unavailable: 'Unavailable' },
    deviceHistory: {
      name: 'Device and app history',
      reason:
        'For fixing errors, optimisation and statistics. It never includes messages or personal details.',
    },
    notifications: {
      name: 'Notifications',
      reason: 'For broadcasts, deliveries and replies. Without it, they still reach your inbox.',
    },
    camera: {
      name: 'Camera',
      reason: 'To take photos for reviews and chat. Without it, you can still send text.',
    },
    photoLibrary: {
      name: 'Photos',
      reason: 'To attach photos to reviews and chat. We read only those you choose.',
    },
    contacts: {
      name: 'Contacts',
      reason: "To choose a gift's recipient. Without it, you type their details.",
    },
    biometrics: {
      name: 'Biometrics',
      reason: 'To sign in by fingerprint or face. Without it, you use your password.',
    },
  },
});
