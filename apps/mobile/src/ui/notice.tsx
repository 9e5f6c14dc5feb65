import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../platform/api';
import { toneColors } from './badge';
import type { Action } from './button';
import { Icon, type IconComponent } from './icon';
import { Row, Stack } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import { TOUCH_TARGET } from './tokens';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'neutral' | 'brand' | 'warning';
  icon?: IconComponent;
  action?: Action;
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'neutral', icon, action, children }: NoticeProps) {
  const { text, background } = toneColors[tone];
  const isWarning = tone === 'warning';

  // Browsers announce the alert role by themselves; VoiceOver and TalkBack do not.
  useEffect(() => {
    if (isWarning) AccessibilityInfo.announceForAccessibility(message);
  }, [isWarning, message]);

  return (
    <Row
      role={isWarning ? 'alert' : undefined}
      align="flex-start"
      gap={8}
      padding={12}
      radius="medium"
      background={background}
    >
      <Icon icon={icon ?? (isWarning ? CircleAlert : Info)} size={20} color={text} />
      <Stack flex gap={4}>
        {title !== undefined && (
          <Text variant="caption" bold color={text}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={text}>
          {message}
        </Text>
        {children}
        {action && (
          <Pressable
            justify="center"
            onPress={action.onPress}
            style={{ minHeight: TOUCH_TARGET, marginVertical: -10 }}
          >
            <Text variant="caption" bold underline color={text}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </Stack>
    </Row>
  );
}

/** The translated message of a failed request. Draws nothing while `error` is null or undefined. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="warning" message={getErrorMessage(error)} /> : null;
}
