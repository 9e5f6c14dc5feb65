import { defineStrings } from '../../platform/i18n';

export const usePhotoStrings = defineStrings('photos', {
  ko: {
    add: '사진 첨부',
    camera: '사진 촬영',
    photoLibrary: '앨범에서 선택',
    limit: '사진은 {{count}}장까지 첨부할 수 있어요.',
    photo: '사진 {{number}}',
    open: '사진 {{number}} 크게 보기',
    remove: '사진 {{number}} 삭제',
    uploading: '사진 {{number}} 올리는 중',
    notSent: '전송 실패',
    resend: '다시 보내기',
    unreadable: '사진을 읽을 수 없어요. 5MB 이하의 사진 파일을 다시 선택해 주세요.',
    notReady: '아직 올라가지 않은 사진이 있어요. 다시 보내거나 삭제해 주세요.',
    viewer: '사진 보기',
    denied: {
      camera: '카메라 접근이 꺼져 있어요.',
      photoLibrary: '사진 접근이 꺼져 있어요.',
      all: '카메라와 사진 접근이 꺼져 있어 사진을 첨부할 수 없어요.',
    },
  },
  en: {
    add: 'Add photo',
    camera: 'Take a photo',
    photoLibrary: 'Choose from library',
    limit: 'You can attach up to {{count}} photos.',
    photo: 'Photo {{number}}',
    open: 'View photo {{number}}',
    remove: 'Remove photo {{number}}',
    uploading: 'Uploading photo {{number}}',
    notSent: 'Not sent',
    resend: 'Resend',
    unreadable: "That file can't be read as a photo. Choose a picture of up to 5 MB.",
    notReady: 'A photo was not sent. Resend it or remove it.',
    viewer: 'Photo viewer',
    denied: {
      camera: 'Camera access is off.',
      photoLibrary: 'Photo access is off.',
      all: "Camera and photo access is off, so photos can't be attached.",
    },
  },
});
