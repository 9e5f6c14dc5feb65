import { defineStrings } from '@mall/mobile/src/platform/i18n';

export const useDevStrings = defineStrings('dev', {
  ko: {
    title: '개발 도구',
    hide: '새로 고칠 때까지 숨기기',
    outbox: {
      title: '문자·메일',
      empty: '보낸 문자와 메일이 없어요',
      sms: '문자',
      mail: '메일',
      copyCode: '{{code}} 복사',
      copied: '복사했어요',
    },
    clock: {
      title: '시계',
      now: '서버 시각 (KST)',
      addTenMinutes: '+10분',
      addHour: '+1시간',
      addDay: '+1일',
      addWeek: '+7일',
      reset: '실제 시각으로',
    },
    permissions: {
      title: '권한',
      note: '생체 인증을 허용한 뒤에는 다시 로그인해 주세요. 그동안 실시간 연결은 비회원으로 동작해요.',
      names: {
        camera: '카메라',
        photoLibrary: '사진',
        contacts: '연락처',
        notifications: '알림',
        biometrics: '생체 인증',
      },
      states: { granted: '허용', denied: '거부', undetermined: '묻기 전', unavailable: '없음' },
    },
    addressBook: '연락처 (가상)',
  },
  en: {
    title: 'Dev tools',
    hide: 'Hide until reload',
    outbox: {
      title: 'Outbox',
      empty: 'No SMS or mail has been sent',
      sms: 'SMS',
      mail: 'Mail',
      copyCode: 'Copy {{code}}',
      copied: 'Copied',
    },
    clock: {
      title: 'Clock',
      now: 'Server time (KST)',
      addTenMinutes: '+10 minutes',
      addHour: '+1 hour',
      addDay: '+1 day',
      addWeek: '+7 days',
      reset: 'Real time',
    },
    permissions: {
      title: 'Permissions',
      note: 'Sign in again after granting biometrics. While they are granted, the socket connects as a guest.',
      names: {
        camera: 'Camera',
        photoLibrary: 'Photos',
        contacts: 'Contacts',
        notifications: 'Notifications',
        biometrics: 'Biometrics',
      },
      states: { granted: 'Granted', denied: 'Denied', undetermined: 'Not asked', unavailable: 'None' },
    },
    addressBook: 'Contacts (made up)',
  },
});
