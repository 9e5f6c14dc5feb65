import { useState } from 'react';
import { setPreferences, usePreferences } from '../../platform/preferences';
import { SwitchRow } from '../../ui/choice';
import { ListRow } from '../../ui/list-row';
import type { SingleChoiceProps } from '../../ui/option';
import { OptionSheet } from '../../ui/option-sheet';
import { Section } from '../../ui/section';
import { useSettingsStrings } from './strings';

function ChoiceRow<Value extends string>(props: SingleChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <ListRow title={props.label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet {...props} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function DisplaySection() {
  const t = useSettingsStrings();
  const preferences = usePreferences();
  return (
    <Section title={t('display')} gap={0}>
      <SwitchRow
        label={t('largeText')}
        value={preferences.largeText}
        onChange={(largeText) => setPreferences({ largeText })}
      />
      <ChoiceRow
        label={t('theme')}
        options={[
          { value: 'system', label: t('system') },
          { value: 'light', label: t('light') },
          { value: 'dark', label: t('dark') },
        ]}
        value={preferences.theme}
        onChange={(theme) => setPreferences({ theme })}
      />
      <ChoiceRow
        label={t('language')}
        options={[
          { value: 'system', label: t('system') },
          { value: 'ko', label: '한국어' },
          { value: 'en', label: 'English' },
        ]}
        value={preferences.language}
        onChange={(language) => setPreferences({ language })}
      />
    </Section>
  );
}
