import { DEMO_PASSWORD, demoAccounts } from '../demo/accounts.ts';
import type { DevOptions } from './dev-options.ts';

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(14)}${value}`;
}

export function formatSummary(
  { isLan, apiPort, appUrl, lanAppUrls }: DevOptions,
  hasDemoMall: boolean,
): string {
  const apiUrl = `http://localhost:${apiPort}`;
  const accountLines = [
    `Demo accounts, all with the password ${DEMO_PASSWORD}:`,
    ...demoAccounts.map(({ role, email }) => formatRow(role, email)),
  ];
  return [
    '',
    'OnShop is running. Press Ctrl-C to stop it.',
    formatRow('App', appUrl),
    formatRow('On a phone', isLan ? lanAppUrls.join(' or ') : 'start with npm run dev -- --lan'),
    formatRow('API', apiUrl),
    formatRow('API docs', `${apiUrl}/docs`),
    '',
    ...(hasDemoMall ? accountLines : ['The database already had data, so the demo mall was not added.']),
    '',
    'SMS codes and mail appear in the dev panel: tap the wrench at the right edge of the app.',
    '',
  ].join('\n');
}
