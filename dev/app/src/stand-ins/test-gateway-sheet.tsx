import type { PaymentSession } from '@mall/core/contract/checkout';
import { usePaymentStrings } from '@mall/mobile/src/features/payments/strings';
import { bankTransferPaymentStep, type PaymentStep } from '@mall/mobile/src/platform/device/payment-step';
import { defineStrings } from '@mall/mobile/src/platform/i18n';
import { Button } from '@mall/mobile/src/ui/button';
import { useFormat } from '@mall/mobile/src/ui/format';
import { Card, Row } from '@mall/mobile/src/ui/layout';
import { Sheet } from '@mall/mobile/src/ui/sheet';
import { Text } from '@mall/mobile/src/ui/text';
import { create } from 'zustand';
import { sendToDevRoute } from '../panel/call-dev-route';

const useGatewayStrings = defineStrings('testGateway', {
  ko: {
    title: '테스트 결제',
    note: '실제로 돈이 나가지 않아요.',
    approve: '승인',
    decline: '거절',
    stall: '응답 지연',
    loseReply: '응답 유실',
    cancel: '취소',
  },
  en: {
    title: 'Test gateway',
    note: 'No real money moves.',
    approve: 'Approve',
    decline: 'Decline',
    stall: 'Stall',
    loseReply: 'Lose reply',
    cancel: 'Cancel',
  },
});

interface Prompt {
  session: PaymentSession;
  close: (authorization: string | null) => void;
}

const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

export const testPaymentStep: PaymentStep = {
  methods: ['applePay', 'card', 'bankTransfer'],
  async authorize(session) {
    if (session.method === 'bankTransfer') return bankTransferPaymentStep.authorize(session);

    const authorization = await new Promise<string | null>((close) =>
      usePrompt.setState({ prompt: { session, close } }),
    );
    usePrompt.setState({ prompt: null });
    // The sheet talks to its gateway directly, so the charge stands even if the app dies before it confirms.
    if (authorization === 'approve') await sendToDevRoute('POST', '/dev/gateway/approvals', session);
    return authorization;
  },
};

export function TestGatewaySheet() {
  const t = useGatewayStrings();
  const tPayment = usePaymentStrings();
  const format = useFormat();
  const { prompt } = usePrompt();
  if (!prompt) return null;

  const { session, close } = prompt;
  return (
    <Sheet visible title={t('title')} onClose={() => close(null)}>
      <Card background="surface" align="center" gap={4}>
        <Text color="textMuted">{tPayment(`method.${session.method}`)}</Text>
        <Text variant="display" tabular>
          {format.won(session.amountWon)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('note')}
        </Text>
      </Card>
      <Button label={t('approve')} onPress={() => close('approve')} />
      <Row gap={8} align="stretch">
        {(['decline', 'stall', 'loseReply'] as const).map((authorization) => (
          <Button
            key={authorization}
            flex
            size="small"
            variant="outline"
            label={t(authorization)}
            onPress={() => close(authorization)}
          />
        ))}
      </Row>
      <Button size="small" variant="text" label={t('cancel')} onPress={() => close(null)} />
    </Sheet>
  );
}
