import { Button } from '@mall/mobile/src/ui/button';
import { ChipGroup } from '@mall/mobile/src/ui/chip';
import { Sheet } from '@mall/mobile/src/ui/sheet';
import { useState } from 'react';
import { useDevStrings } from '../strings';
import { sections } from './sections';

export default function DevPanel({ onClose, onHide }: { onClose: () => void; onHide: () => void }) {
  const t = useDevStrings();
  const [sectionIndex, setSectionIndex] = useState(0);
  const section = sections[sectionIndex];
  const options = sections.map(({ getTitle }, index) => ({ value: index, label: getTitle() }));

  return (
    <Sheet
      visible
      title={t('title')}
      onClose={onClose}
      footer={<Button variant="text" size="small" label={t('hide')} onPress={onHide} />}
    >
      <ChipGroup wrap label={t('title')} options={options} value={sectionIndex} onChange={setSectionIndex} />
      {section && <section.Content />}
    </Sheet>
  );
}
