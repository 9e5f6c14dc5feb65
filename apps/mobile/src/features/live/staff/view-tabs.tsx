import { SegmentedTabs } from '../../../ui/tabs';
import { useHostStrings } from './strings';

const views = ['host', 'edit'] as const;
export type StreamView = (typeof views)[number];

export function ViewTabs(props: { value: StreamView; onChange: (view: StreamView) => void }) {
  const t = useHostStrings();
  return (
    <SegmentedTabs
      label={t('view')}
      options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
      {...props}
    />
  );
}
