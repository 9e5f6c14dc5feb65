import { z } from 'zod';
import { passwordChangeSchema } from './accounts.ts';

export const deletionRequestSchema = passwordChangeSchema.pick({ currentPassword: true });

export const deletionPreviewSchema = z.object({
  hasOpenOrders: z.boolean().describe('Whether an order, a return or a refund would delay the anonymisation'),
});
