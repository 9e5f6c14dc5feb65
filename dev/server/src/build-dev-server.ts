import { createBankTransferGateway } from '@mall/server/features/bank-transfers/gateway';
import type { Services } from '@mall/server/platform/context';
import { createLogger } from '@mall/server/platform/logger';
import { createMediaServer } from '@mall/server/platform/media-server';
import { createDiskMediaStore } from '@mall/server/platform/media/media-store';
import { parseSettings } from '@mall/server/platform/settings';
import { buildServer, type ServerOptions } from '@mall/server/server';
import { registerDevRoutes } from './dev-routes.ts';
import { createOutbox } from './stand-ins/outbox.ts';
import { createSettableClock, type SettableClock } from './stand-ins/settable-clock.ts';
import { registerTestBankRoutes, TEST_BANK_SETTINGS } from './stand-ins/test-bank.ts';
import { createTestGateway } from './stand-ins/test-gateway.ts';
import { registerTestGatewayRoutes } from './stand-ins/test-gateway-routes.ts';

const DEV_ENVIRONMENT = {
  PUBLIC_URL: 'http://localhost:8081',
  SECRET_KEY: 'development-only-secret-key-0123456789',
  LOG_ERROR_MESSAGES: 'true',
  ...TEST_BANK_SETTINGS,
  // A made-up business.
  MALL_COMPANY_NAME: '(주)온샵 (가상의 회사)',
  MALL_REPRESENTATIVE: '홍길동',
  MALL_REGISTRATION_NUMBER: '000-00-00000',
  MALL_MAIL_ORDER_NUMBER: '제0000-서울예시-0000호',
  MALL_ADDRESS: '서울특별시 예시구 예시로 1',
  MALL_EMAIL: 'help@example.com',
  MALL_PHONE: '02-0000-0000',
  MALL_SERVICE_HOURS: '09:00–18:00',
};

export interface DevServerOptions extends ServerOptions {
  /** Settings, over the development defaults. DATABASE_URL and MEDIA_DIRECTORY have none. */
  environment: Record<string, string | undefined>;
  clock?: SettableClock;
  /** Replaces stand-ins, for example with one that fails. */
  services?: Partial<Services>;
}

/** The real server with stand-ins handed in. Development, tests and benchmarks all start from here. */
export async function buildDevServer({
  environment,
  clock = createSettableClock(),
  services,
  ...options
}: DevServerOptions) {
  const settings = parseSettings({ ...DEV_ENVIRONMENT, ...environment });
  const logger = createLogger(settings);
  const outbox = createOutbox(clock);
  const gateway = await createTestGateway({ settings, logger });
  const server = await buildServer(
    {
      settings,
      logger,
      clock,
      sms: outbox.sms,
      mail: outbox.mail,
      media: createDiskMediaStore(settings.MEDIA_DIRECTORY),
      mediaServer: createMediaServer(settings),
      payments: {
        applePay: gateway,
        card: gateway,
        bankTransfer: createBankTransferGateway(TEST_BANK_SETTINGS.BANK_NAME),
      },
      ...services,
    },
    options,
  );
  registerDevRoutes(server, { clock, outbox });
  registerTestGatewayRoutes(server.app.withTypeProvider(), gateway);
  registerTestBankRoutes(server);
  server.app.addHook('onClose', gateway.close);
  return { ...server, clock, outbox, gateway };
}
