import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { FieldError } from './form/field';
import { Input } from './form/input';
import { useFormStrings } from './form/strings';
import { formatNumber } from './format';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { useUiStrings } from './strings';
import { showErrorToast } from './toast';
import { TOUCH_TARGET } from './tokens';

// Keeps the focus after sending: phones read `submitBehavior` and react-native-web reads `blurOnSubmit`.
const keepFocusProps = { submitBehavior: 'submit', blurOnSubmit: false } as const;

export interface MessageComposerHandle {
  appendText: (text: string) => void;
}

interface MessageComposerProps {
  label: string;
  placeholder?: string;
  characterLimit: number;
  /** Receives the trimmed text. If it rejects, the error is shown and the text returns to the field. */
  onSend: (text: string) => unknown;
  onTyping?: () => void;
  /** Allows empty text, as when a photo is attached. */
  canSendEmpty?: boolean;
  disabled?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<MessageComposerHandle>;
}

export function MessageComposer({
  label,
  placeholder = label,
  characterLimit,
  onSend,
  onTyping,
  canSendEmpty = false,
  disabled,
  leading,
  trailing,
  ref,
}: MessageComposerProps) {
  const t = useUiStrings();
  const tForm = useFormStrings();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > characterLimit;
  const canSend = !disabled && !isTooLong && (text !== '' || canSendEmpty);

  useImperativeHandle(ref, () => ({
    // The field has one line, which would drop a line break and join the words around it.
    appendText: (addedText) => setDraft((current) => `${current} ${addedText}`.replace(/\s+/g, ' ').trim()),
  }));

  async function sendDraft() {
    if (!canSend) return;
    setDraft('');
    try {
      await onSend(text);
    } catch (error) {
      setDraft((newerDraft) => `${text} ${newerDraft}`.trim());
      showErrorToast(error);
    }
  }

  return (
    <Stack gap={4}>
      {isTooLong && <FieldError error={tForm('maxLength', { limit: formatNumber(characterLimit) })} />}
      <Row gap={8}>
        {leading}
        <Stack flex>
          <Input
            {...keepFocusProps}
            label={label}
            placeholder={placeholder}
            value={draft}
            onChange={(nextDraft) => {
              setDraft(nextDraft);
              onTyping?.();
            }}
            // Unlike onKeyPress, this does not fire for the Enter that ends a Hangul composition.
            onSubmitEditing={() => void sendDraft()}
            enterKeyHint="send"
            autoComplete="off"
            readOnly={disabled}
            invalid={isTooLong}
            style={{ minHeight: TOUCH_TARGET - 2, paddingVertical: 8 }}
          />
        </Stack>
        <IconButton
          icon={ArrowUp}
          color="onBrand"
          background="brand"
          label={t('send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
        {trailing}
      </Row>
    </Stack>
  );
}
