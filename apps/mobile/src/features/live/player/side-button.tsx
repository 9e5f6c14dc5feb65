import type { ComponentProps } from 'react';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';

interface SideButtonProps {
  icon: ComponentProps<typeof Icon>['icon'];
  label: string;
  caption: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

export function SideButton({ icon, label, caption, isHighlighted, onPress }: SideButtonProps) {
  const color = isHighlighted ? 'onBrand' : 'onScrim';
  return (
    <Pressable
      aria-label={`${label}, ${caption}`}
      align="center"
      justify="center"
      padding={4}
      radius="large"
      background={isHighlighted ? 'brand' : 'scrim'}
      style={{ minWidth: 56, minHeight: 56 }}
      onPress={onPress}
    >
      <Icon icon={icon} color={color} />
      <Text variant="small" bold color={color} maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Pressable>
  );
}
