import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

const HEADING_MARKER = /^#+\s+/;
const LIST_MARKER = /^[-*•]\s+/;

function PolicyLine({ line }: { line: string }) {
  if (HEADING_MARKER.test(line)) {
    return (
      <Text variant="subtitle" heading={2} style={{ marginTop: 16 }}>
        {line.replace(HEADING_MARKER, '')}
      </Text>
    );
  }
  if (LIST_MARKER.test(line)) {
    return (
      <Row align="flex-start" gap={8}>
        <Text aria-hidden color="textMuted">
          •
        </Text>
        <Text flex selectable>
          {line.replace(LIST_MARKER, '')}
        </Text>
      </Row>
    );
  }
  return <Text selectable>{line}</Text>;
}

/** Each line is a heading, a list item or a paragraph. No other markup is interpreted. */
export function PolicyText({ text }: { text: string }) {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  return (
    <Stack gap={8}>
      {lines.map((line, index) => (
        <PolicyLine key={index} line={line} />
      ))}
    </Stack>
  );
}
