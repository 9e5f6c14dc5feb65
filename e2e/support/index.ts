export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.ts';
export { getButton, getField, saveForm } from './controls.ts';
export { setPermissions, showDevPanel } from './device.ts';
export { signIn } from './sign-in.ts';
export { test } from './test.ts';
