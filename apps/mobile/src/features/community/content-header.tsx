import EyeOff from 'lucide-react-native/icons/eye-off';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { ContentMenu, type ContentProps } from './content-menu';
import { useCommunityStrings } from './strings';

/** The author, time and menu of a post or comment, and why it is hidden. */
export function ContentHeader(props: ContentProps) {
  const { kind, content } = props;
  const t = useCommunityStrings();
  const format = useFormat();
  return (
    <>
      <Row style={{ marginRight: -12 }}>
        <Row flex wrap gap={8}>
          <Text variant="caption" bold>
            {content.author.name}
          </Text>
          <Text variant="small" color="textMuted">
            {format.relativeTime(content.createdAt)}
          </Text>
        </Row>
        <ContentMenu {...props} />
      </Row>
      {content.hiddenReason !== null && (
        <Notice tone="warning" icon={EyeOff} title={t(`${kind}.hidden`)} message={content.hiddenReason} />
      )}
    </>
  );
}
