import type { Feature } from '../../platform/feature.ts';
import { sendRefundJob } from './refunds.ts';

export const paymentsFeature: Feature = { jobs: [sendRefundJob] };
