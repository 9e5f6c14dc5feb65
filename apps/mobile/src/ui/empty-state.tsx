import Inbox from 'lucide-react-native/icons/inbox';
import { Button, type Action } from './button';
import { Icon, type IconComponent } from './icon';
import { Stack } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  /** The next step. */
  action?: Action;
}

export function EmptyState({ title, message, icon = Inbox, action }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap={16} paddingX={24} paddingY={48} style={{ flexGrow: 1 }}>
      <Stack padding={20} radius="full" background="surface">
        <Icon icon={icon} size={32} color="textMuted" strokeWidth={1.5} />
      </Stack>
      <Stack gap={4} style={{ alignSelf: 'stretch' }}>
        <Text variant="subtitle" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Stack>
  );
}
