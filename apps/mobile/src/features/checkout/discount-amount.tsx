import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The amount at the end of a row. Draws nothing for 0. */
export function DiscountAmount({ amountWon }: { amountWon: number }) {
  const format = useFormat();
  if (amountWon === 0) return null;
  return (
    <Stack style={{ maxWidth: '45%' }}>
      <Text bold tabular color="sale" align="right">
        {format.won(-amountWon)}
      </Text>
    </Stack>
  );
}
