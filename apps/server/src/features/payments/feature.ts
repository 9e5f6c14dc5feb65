import type { Feature } from '../../platform/feature.ts';
import { registerCardBenefitEditor } from './card-benefit-editor.ts';
import { sendRefundJob } from './refunds.ts';

export const paymentsFeature: Feature = { routes: [registerCardBenefitEditor], jobs: [sendRefundJob] };
