export { closeSignIn, navigationRef, openTab, useAppNavigation } from './actions';
export type { Feature } from './feature';
export type { ScreenProps, TabScreenProps } from './routes';
