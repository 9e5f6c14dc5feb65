import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Field, type FieldProps } from './form/field';
import { Icon } from './icon';
import { Row } from './layout';
import { Pressable } from './pressable';
import { useUiStrings } from './strings';
import type { ColorName } from './theme';

const RATINGS = [1, 2, 3, 4, 5];

/** Shows `value` out of five, including a fraction of a star. */
export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const t = useUiStrings();
  const renderStars = (color: ColorName) => (
    <Row style={{ width: size * RATINGS.length }}>
      {RATINGS.map((rating) => (
        <Icon key={rating} icon={Star} size={size} color={color} filled />
      ))}
    </Row>
  );
  return (
    <View accessible role="img" aria-label={t('rating', { rating: Math.round(value * 10) / 10 })}>
      {renderStars('border')}
      <View style={{ position: 'absolute', width: size * value, overflow: 'hidden' }}>
        {renderStars('star')}
      </View>
    </View>
  );
}

interface StarsInputProps extends FieldProps {
  /** 0 while nothing is chosen. */
  value: number;
  onChange: (value: number) => void;
}

export function StarsInput({ value, onChange, ...fieldProps }: StarsInputProps) {
  const t = useUiStrings();
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label}>
        {RATINGS.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={t('rating', { rating })}
            padding={6}
            onPress={() => onChange(rating)}
          >
            <Icon
              icon={Star}
              size={36}
              strokeWidth={1.2}
              color={rating <= value ? 'star' : 'outline'}
              filled={rating <= value}
            />
          </Pressable>
        ))}
      </Row>
    </Field>
  );
}
