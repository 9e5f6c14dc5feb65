import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';

interface ReviewedProductProps {
  title: string;
  image: string | null;
  optionLabel?: string | null;
}

export function ReviewedProduct({ title, image, optionLabel }: ReviewedProductProps) {
  return (
    <Row gap={12}>
      <Picture path={image} width={56} />
      <Stack flex gap={2}>
        <Text variant="caption" bold numberOfLines={2}>
          {title}
        </Text>
        {Boolean(optionLabel) && (
          <Text variant="small" color="textMuted">
            {optionLabel}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
