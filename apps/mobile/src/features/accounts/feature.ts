import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../../platform/navigation';
import { accountErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    SignUp: undefined;
    FindEmail: undefined;
    ForgotPassword: { email?: string } | undefined;
    ResetPassword: { token?: string } | undefined;
    Account: undefined;
    ChangeName: undefined;
    ChangePhone: undefined;
    ChangePassword: undefined;
    Devices: undefined;
  }
}

export const accountsFeature: Feature = {
  screens: {
    SignIn: {
      path: 'sign-in',
      access: 'guest',
      load: () => import('./sign-in/sign-in-screen'),
    },
    SignUp: { path: 'sign-up', access: 'guest', load: () => import('./sign-up/sign-up-screen') },
    FindEmail: { path: 'find-email', access: 'guest', load: () => import('./recovery/find-email-screen') },
    ForgotPassword: {
      path: 'forgot-password',
      access: 'guest',
      load: () => import('./recovery/forgot-password-screen'),
    },
    ResetPassword: {
      path: 'reset-password',
      access: 'guest',
      load: () => import('./recovery/reset-password-screen'),
    },
    Account: { path: 'account', access: 'member', load: () => import('./account/account-screen') },
    ChangeName: {
      path: 'account/name',
      access: 'member',
      load: () => import('./account/change-name-screen'),
    },
    ChangePhone: {
      path: 'account/phone',
      access: 'member',
      load: () => import('./account/change-phone-screen'),
    },
    ChangePassword: {
      path: 'account/password',
      access: 'member',
      load: () => import('./account/change-password-screen'),
    },
    Devices: { path: 'account/devices', access: 'member', load: () => import('./account/devices-screen') },
  },
  consoleSections: [
    {
      name: 'members',
      group: 'support',
      roles: ['consultant', 'merchandiser'],
      icon: Users,
      title: { ko: '회원', en: 'Members' },
      logActions: {
        searchMembers: { ko: '회원 검색', en: 'Search members' },
        getMember: { ko: '회원 정보 조회', en: 'View member' },
        changeRole: { ko: '권한 변경', en: 'Change role' },
        releasePhone: { ko: '휴대폰 번호 해제', en: 'Release mobile number' },
      },
      load: () => import('./staff/members-section'),
    },
  ],
  errorStrings: accountErrorStrings,
};
