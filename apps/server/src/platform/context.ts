import type { PaymentMethod } from '@mall/core/contract/fields';
import type { Kysely, Transaction } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Bus } from './cluster/bus.ts';
import type { DB } from './database/tables.generated.ts';
import type { MailSender } from './mail.ts';
import type { MediaServer } from './media-server.ts';
import type { MediaStore } from './media/media-store.ts';
import type { Gateway } from './payment-gateway.ts';
import type { Settings } from './settings.ts';
import type { SmsSender } from './sms.ts';
import type { PgBoss } from 'pg-boss';

export type PaymentGateway = Gateway<Context, TransactionContext>;

/** What an entry point hands to the server: real services in production, stand-ins elsewhere. */
export interface Services {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  sms: SmsSender;
  mail: MailSender;
  media: MediaStore;
  /** Without one, staff give each live stream an HLS address. */
  mediaServer?: MediaServer;
  /** The mall offers exactly the methods that have a gateway. */
  payments: Partial<Record<PaymentMethod, PaymentGateway>>;
}

/** The first parameter of every use case. */
export interface Context extends Services {
  db: Kysely<DB>;
  /** For libraries that need the driver itself. Features query through `db`. */
  pool: Pool;
  bus: Bus;
  boss: PgBoss;
  /** Runs `effect` once the open transaction commits, or immediately outside one. */
  afterCommit: (effect: () => void) => void;
}

/** Taken by functions that are only correct inside their caller's transaction. */
export interface TransactionContext extends Context {
  db: Transaction<DB>;
}
