import { signUpSchema } from '@mall/core/contract/accounts';
import { api, hasErrorCode } from '../../../platform/api';
import { navigationRef } from '../../../platform/navigation';
import { useForm } from '../../../ui/form/use-form';
import { showErrorToast, showToast } from '../../../ui/toast';
import { buildSessionRequest, completeSignIn } from '../sign-in/new-session';
import { useAccountStrings } from '../strings';

const detailsSchema = signUpSchema.omit({ verificationId: true });

const initialValues = {
  name: '',
  email: '',
  password: '',
  consents: { age14: false, terms: false, privacy: false, marketing: false, nightMarketing: false },
};

export type SignUpValues = typeof initialValues;

function showWelcomeToast(couponCount: number): void {
  const t = useAccountStrings.translate;
  if (couponCount === 0) {
    showToast(t('signUp.welcome'));
    return;
  }
  showToast(t('signUp.welcomeWithCoupons', { count: couponCount }), {
    action: { label: t('signUp.seeCoupons'), onPress: () => navigationRef.navigate('CouponWallet') },
  });
}

export function useSignUpForm(verificationId: string, onVerificationExpired: () => void) {
  return useForm({
    schema: detailsSchema,
    initialValues,
    errorFields: { emailTaken: 'email' },
    onSubmit: async (details) => {
      const request = buildSessionRequest({ ...details, verificationId });
      try {
        const { welcomeCouponCount, ...session } = await api.post('/api/accounts', request);
        await completeSignIn(session);
        showWelcomeToast(welcomeCouponCount);
      } catch (error) {
        if (!hasErrorCode(error, 'verificationExpired')) throw error;
        showErrorToast(error);
        onVerificationExpired();
      }
    },
  });
}
