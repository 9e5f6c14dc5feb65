import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { useConsoleStrings } from '../strings';

interface ItemControlsProps<Item> {
  /** Names the item for screen readers. */
  label: string;
  items: Item[];
  index: number;
  isHorizontal?: boolean;
  onChange: (items: Item[]) => void;
}

/** Moves up or removes one item of an ordered value. */
export function ItemControls<Item>({ label, items, index, isHorizontal, onChange }: ItemControlsProps<Item>) {
  const t = useConsoleStrings();
  const moveItemUp = () =>
    onChange([
      ...items.slice(0, index - 1),
      ...items.slice(index - 1, index + 1).reverse(),
      ...items.slice(index + 1),
    ]);
  const removeItem = () => onChange(items.filter((_, otherIndex) => otherIndex !== index));
  return (
    <Row>
      {index > 0 && (
        <IconButton
          icon={isHorizontal ? ArrowLeft : ArrowUp}
          size={18}
          color="textMuted"
          label={t(isHorizontal ? 'form.moveLeft' : 'form.moveUp', { label })}
          onPress={moveItemUp}
        />
      )}
      <IconButton
        icon={X}
        size={18}
        color="textMuted"
        label={t('form.remove', { label })}
        onPress={removeItem}
      />
    </Row>
  );
}
