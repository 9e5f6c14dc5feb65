import { z } from 'zod';
import { MOBILE_NUMBER_PATTERN, normalizePhoneNumber } from '../accounts/contact-details.ts';
import { reasonBodySchema } from './console.ts';
import { personNameSchema } from './contact-details.ts';
import { createTextSchema, daySchema, idSchema, instantSchema, wonSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { attemptStatusSchema } from './payments.ts';

const BUSINESS_NUMBER_PATTERN = /^\d{10}$/;

const typedNumberSchema = z
  .string()
  .max(40)
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s.\p{Pd}]/gu, ''))
  .min(1);

const accountNumberSchema = typedNumberSchema.regex(/^\d{8,16}$/, 'Must have 8 to 16 digits');

/** One deposit, as the bank's notice, a member of staff or a statement row describes it. */
export const depositReportSchema = z.object({
  accountNumber: accountNumberSchema,
  amountWon: wonSchema.min(1),
  depositedAt: instantSchema,
  depositorName: createTextSchema(50, 0).default(''),
  transactionId: createTextSchema(100).nullable().default(null),
});
export type DepositReport = z.infer<typeof depositReportSchema>;

export const depositNoticeSchema = depositReportSchema.extend({ transactionId: createTextSchema(100) });

export const staffDepositSchema = depositReportSchema.omit({ accountNumber: true });

const depositOutcomeSchema = z.enum(['matched', 'wrongAmount', 'late', 'second', 'unknownAccount']);
export type DepositOutcome = z.infer<typeof depositOutcomeSchema>;

export const depositResultSchema = z.object({
  result: z.enum([...depositOutcomeSchema.options, 'alreadyRecorded']),
});
export type DepositResult = z.infer<typeof depositResultSchema>['result'];

export const refundAccountSchema = z.object({
  bankName: createTextSchema(30),
  accountNumber: accountNumberSchema,
  holderName: personNameSchema,
});
export type RefundAccount = z.infer<typeof refundAccountSchema>;

export const staffRefundAccountSchema = refundAccountSchema.extend(reasonBodySchema.shape);

export const cashReceiptPurposeSchema = z.enum(['incomeDeduction', 'expenseProof']);

export const cashReceiptInputSchema = z
  .object({
    purpose: cashReceiptPurposeSchema,
    identifier: typedNumberSchema.describe(
      'A mobile number for incomeDeduction, a business number for expenseProof',
    ),
  })
  .overwrite(({ purpose, identifier }) => ({
    purpose,
    identifier: purpose === 'incomeDeduction' ? normalizePhoneNumber(identifier) : identifier,
  }))
  .refine(
    ({ purpose, identifier }) =>
      (purpose === 'incomeDeduction' ? MOBILE_NUMBER_PATTERN : BUSINESS_NUMBER_PATTERN).test(identifier),
    {
      path: ['identifier'],
      error: 'Must be a mobile number for incomeDeduction, or 10 digits for expenseProof',
    },
  );
export type CashReceiptInput = z.infer<typeof cashReceiptInputSchema>;

const transferShape = {
  bankName: z.string(),
  accountNumber: z.string(),
  amountWon: wonSchema,
  dueAt: instantSchema,
};

export const bankTransferSchema = z
  .object({
    ...transferShape,
    holderName: z.string(),
    owedWon: z.int().describe('Refunds and unmatched deposits that the mall has yet to send'),
    unmatchedDeposits: z.array(
      z.object({ id: idSchema, amountWon: wonSchema, outcome: depositOutcomeSchema }),
    ),
    refundAccount: z
      .object({ bankName: z.string(), holderName: z.string(), lastDigits: z.string() })
      .nullable(),
    cashReceipt: z
      .object({ purpose: cashReceiptPurposeSchema, lastDigits: z.string(), isIssued: z.boolean() })
      .nullable(),
  })
  .meta({ id: 'BankTransfer' });

/** Null where there is no order, or it has been deleted. */
const orderReferenceShape = { orderNumber: z.string().nullable(), buyerName: z.string().nullable() };

export const staffTransferSchema = z.object({
  ...transferShape,
  ...orderReferenceShape,
  id: idSchema,
  status: attemptStatusSchema,
});
export const staffTransferPageSchema = createPageSchema(staffTransferSchema);

export const accountPoolSchema = z.object({
  totalCount: z.int(),
  availableCount: z.int(),
  isLow: z.boolean(),
});

const depositResolutionSchema = z.enum(['returned', 'dismissed']);
export type DepositResolution = z.infer<typeof depositResolutionSchema>;

export const depositResolutionInputSchema = reasonBodySchema.extend({ status: depositResolutionSchema });

export const unmatchedDepositQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', ...depositResolutionSchema.options]).default('open'),
});
export type UnmatchedDepositQuery = z.infer<typeof unmatchedDepositQuerySchema>;

const unmatchedDepositSchema = z.object({
  ...orderReferenceShape,
  id: idSchema,
  attemptId: idSchema.nullable(),
  accountNumber: z.string(),
  amountWon: wonSchema,
  depositorName: z.string(),
  depositedAt: instantSchema,
  outcome: depositOutcomeSchema,
  resolution: depositResolutionSchema.nullable(),
  dueOn: daySchema,
});
export const unmatchedDepositPageSchema = createPageSchema(unmatchedDepositSchema);
export const unmatchedDepositDetailSchema = unmatchedDepositSchema.extend({
  refundAccount: refundAccountSchema.nullable(),
});

const transferRefundSchema = z.object({
  ...orderReferenceShape,
  id: idSchema,
  attemptId: idSchema,
  amountWon: wonSchema,
  hasAccount: z.boolean(),
  dueOn: daySchema,
  sentAt: instantSchema.nullable(),
});
export const transferRefundPageSchema = createPageSchema(transferRefundSchema);
export const transferRefundDetailSchema = transferRefundSchema.extend({
  refundAccount: refundAccountSchema.nullable(),
  isCashReceiptIssued: z.boolean(),
});

export const cashReceiptQuerySchema = pageQuerySchema.extend({
  status: z.enum(['requested', 'issued']).default('requested'),
});
export type CashReceiptQuery = z.infer<typeof cashReceiptQuerySchema>;

export const cashReceiptPageSchema = createPageSchema(
  z.object({
    ...orderReferenceShape,
    id: idSchema,
    purpose: cashReceiptPurposeSchema,
    identifier: z.string(),
    amountWon: wonSchema.describe('What was paid, less refunds'),
    requestedAt: instantSchema,
  }),
);

export const cashReceiptIdsSchema = z.object({ ids: z.array(idSchema).min(1).max(1000) });
