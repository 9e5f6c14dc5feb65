import {
  CHANGE_OF_MIND_DAYS,
  FAULTY_GOODS_MONTHS,
  RETURN_SHIPPING_FEE_WON,
} from '@mall/core/returns/return-terms';
import { useAppNavigation } from '../../../platform/navigation';
import { useFormat } from '../../../ui/format';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useProductStrings } from './strings';

export function ReturnsSection() {
  const t = useProductStrings();
  const format = useFormat();
  const navigation = useAppNavigation();

  return (
    <Section
      title={t('returns.title')}
      action={{
        label: t('returns.policy'),
        onPress: () => navigation.navigate('Policy', { kind: 'returns' }),
      }}
      gap={8}
    >
      <Text color="textMuted">{t('returns.cancellation')}</Text>
      <Text color="textMuted">
        {t('returns.changeOfMind', { days: CHANGE_OF_MIND_DAYS, fee: format.won(RETURN_SHIPPING_FEE_WON) })}
      </Text>
      <Text color="textMuted">{t('returns.faulty', { months: FAULTY_GOODS_MONTHS })}</Text>
    </Section>
  );
}
