import { Row } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Text } from '../../../ui/text';

/** A first column that shows the record's picture beside its title. */
export function PictureCell({ path, title }: { path: string | null; title: string }) {
  return (
    <Row gap={12}>
      <Picture path={path} width={40} radius="small" />
      <Text flex variant="caption" bold numberOfLines={2}>
        {title}
      </Text>
    </Row>
  );
}
