import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { useUiStrings } from '../strings';
import { TOUCH_TARGET } from '../tokens';
import { Input, type InputProps } from './input';

export function SearchField(props: InputProps) {
  const t = useUiStrings();
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      style={{ minHeight: TOUCH_TARGET, paddingHorizontal: 8 }}
      leading={
        <View style={{ paddingLeft: 12 }}>
          <Icon icon={Search} size={20} color="textMuted" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={CircleX}
            size={20}
            color="textMuted"
            label={t('clear')}
            onPress={() => props.onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
