import { z } from 'zod';

/** A claim undoes or replaces some units of a paid order. */
export const claimKindSchema = z.enum(['cancellation', 'return', 'exchange']);
export type ClaimKind = z.infer<typeof claimKindSchema>;

export const claimStatusSchema = z.enum([
  'stopping',
  'requested',
  'received',
  'completed',
  'withdrawn',
  'rejected',
]);
export type ClaimStatus = z.infer<typeof claimStatusSchema>;
