import type { createLogger } from '@mall/server/platform/logger';
import { createPool } from '@mall/server/platform/database/connection';

type Decision = 'paid' | 'declined' | 'cancelled';

// The advisory lock lets several servers start at once.
const CREATE_TABLES_SQL = `
  select pg_advisory_xact_lock(hashtext('test_gateway'));
  create schema if not exists test_gateway;
  create table if not exists test_gateway.payments (
    id uuid primary key,
    status text not null,
    amount_won integer not null,
    refunded_won integer not null default 0 check (refunded_won <= amount_won),
    check (status = 'paid' or refunded_won = 0)
  );
  create table if not exists test_gateway.refunds (
    id uuid primary key,
    payment_id uuid not null references test_gateway.payments
  )`;

/**
 * The test gateway's own books. Like a real gateway's, they are shared by all servers, survive restarts and take no
 * part in the mall's transactions, so they have a schema and connections of their own.
 */
export async function openGatewayRecords(databaseUrl: string, logger: ReturnType<typeof createLogger>) {
  // Two connections are enough as long as they do not wait for the disk.
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '--synchronous_commit=off');
  const pool = createPool({ DATABASE_URL: url.href, DATABASE_POOL_SIZE: 2 }, logger);
  await pool.query(CREATE_TABLES_SQL);

  /** The first decision about a payment is final; returns that one. */
  async function recordDecision(paymentId: string, amountWon: number, decision: Decision): Promise<Decision> {
    const { rows } = await pool.query<{ status: Decision }>({
      name: 'record-decision',
      text: `insert into test_gateway.payments (id, amount_won, status) values ($1, $2, $3)
       on conflict (id) do update set status = payments.status returning status`,
      values: [paymentId, amountWon, decision],
    });
    return rows[0]?.status ?? decision;
  }

  async function findDecision(paymentId: string): Promise<Decision | undefined> {
    const { rows } = await pool.query<{ status: Decision }>(
      'select status from test_gateway.payments where id = $1',
      [paymentId],
    );
    return rows[0]?.status;
  }

  /** A repeated `refundId` does nothing. Rejects a refund of more than was charged. */
  async function recordRefund(paymentId: string, refundId: string, amountWon: number): Promise<void> {
    await pool.query(
      `with refund as (insert into test_gateway.refunds values ($2, $1) on conflict do nothing returning payment_id)
       update test_gateway.payments set refunded_won = refunded_won + $3 from refund where id = payment_id`,
      [paymentId, refundId, amountWon],
    );
  }

  async function listCharges() {
    const { rows } = await pool.query<{ attemptId: string; amountWon: number; refundedWon: number }>(
      `select id as "attemptId", amount_won as "amountWon", refunded_won as "refundedWon"
       from test_gateway.payments where status = 'paid'`,
    );
    return rows;
  }

  return { recordDecision, findDecision, recordRefund, listCharges, close: () => pool.end() };
}
