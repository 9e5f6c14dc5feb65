import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

export interface FormHeadingProps {
  heading: string;
  description: string;
}

export function FormHeading({ heading, description }: FormHeadingProps) {
  return (
    <Stack gap={8} paddingY={8}>
      <Text variant="display" heading={2}>
        {heading}
      </Text>
      <Text color="textMuted">{description}</Text>
    </Stack>
  );
}
