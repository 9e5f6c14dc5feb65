import path from 'node:path';
import { createBankTransferGateway } from './features/bank-transfers/gateway.ts';
import { systemClock } from './platform/clock.ts';
import { closeOnSignals } from './platform/http/drain.ts';
import { LISTEN_BACKLOG } from './platform/http/listen-backlog.ts';
import { createLogger } from './platform/logger.ts';
import { createSmtpMailSender } from './platform/mail.ts';
import { createMediaServer } from './platform/media-server.ts';
import { createDiskMediaStore } from './platform/media/media-store.ts';
import { serveMetrics } from './platform/metrics.ts';
import { parseProductionSettings, SettingsError } from './platform/settings.ts';
import { createSolapiSmsSender } from './platform/sms.ts';
import { buildServer } from './server.ts';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../mobile/dist');

async function startServer() {
  const settings = parseProductionSettings(process.env);
  const { app, context } = await buildServer(
    {
      settings,
      logger: createLogger(settings),
      clock: systemClock,
      sms: createSolapiSmsSender(settings.SOLAPI_API_KEY, settings.SOLAPI_API_SECRET, settings.SMS_FROM),
      mail: createSmtpMailSender(settings.SMTP_URL, settings.MAIL_FROM),
      media: createDiskMediaStore(settings.MEDIA_DIRECTORY),
      mediaServer: createMediaServer(settings),
      payments: settings.BANK_NAME ? { bankTransfer: createBankTransferGateway(settings.BANK_NAME) } : {},
    },
    { webDirectory: WEB_DIRECTORY },
  );
  if (settings.METRICS_PORT !== undefined) await serveMetrics(app, context);
  closeOnSignals(app);
  await app.listen({ host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG });
}

try {
  await startServer();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
