import { z } from 'zod';

export const attemptStatusSchema = z.enum([
  /** The gateway has not given an outcome yet. */
  'unknown',
  'awaitingDeposit',
  'paid',
  'declined',
  'cancelled',
  /** The gateway's session or the deposit deadline ended with no payment. */
  'expired',
  /** Approved after it had failed, and therefore refunded in full. */
  'reversed',
]);
export type AttemptStatus = z.infer<typeof attemptStatusSchema>;
