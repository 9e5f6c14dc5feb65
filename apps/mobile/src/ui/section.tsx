import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { Action } from './button';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import { GUTTER, TOUCH_TARGET, type Space } from './tokens';

interface SectionProps {
  title?: string;
  description?: string;
  /** A link beside the title, such as "See all". */
  action?: Action;
  gap?: Space;
  /** Lets `children` reach the screen's edges, for strips and carousels. */
  bleed?: boolean;
  children?: ReactNode;
}

export function Section({ title, description, action, gap = 12, bleed, children }: SectionProps) {
  return (
    <Stack paddingY={20} gap={12}>
      {title !== undefined && (
        <Row paddingX={GUTTER} gap={8}>
          <Stack flex gap={2}>
            <Text variant="title" heading={2}>
              {title}
            </Text>
            {description !== undefined && (
              <Text variant="caption" color="textMuted">
                {description}
              </Text>
            )}
          </Stack>
          {action && (
            <Pressable
              direction="row"
              opensView
              onPress={action.onPress}
              style={{ minHeight: TOUCH_TARGET, maxWidth: '50%', marginVertical: -10 }}
            >
              <Text variant="caption" color="textMuted">
                {action.label}
              </Text>
              <Icon icon={ChevronRight} size={18} color="textMuted" />
            </Pressable>
          )}
        </Row>
      )}
      {children !== undefined && (
        <Stack paddingX={bleed ? 0 : GUTTER} gap={gap}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}
