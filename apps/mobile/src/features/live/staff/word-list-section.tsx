import { wordListInputSchema, type EditableWordList } from '@mall/core/contract/live-staff';
import { api } from '../../../platform/api';
import { RecordForm } from '../../console/record-form';
import { useHostStrings } from './strings';

export default function WordListSection() {
  const t = useHostStrings();
  return (
    <RecordForm
      id="word-list"
      queryKey={['staff', 'live-word-list']}
      load={() => api.get('/api/staff/live-word-list')}
      schema={wordListInputSchema}
      toValues={(list?: EditableWordList) => ({
        bannedWords: list?.bannedWords ?? '',
        allowedWords: list?.allowedWords ?? '',
      })}
      getTitle={() => t('words.title')}
      fields={[
        { name: 'bannedWords', type: 'multiline', label: t('words.banned'), hint: t('words.bannedHint') },
        { name: 'allowedWords', type: 'multiline', label: t('words.allowed'), hint: t('words.allowedHint') },
      ]}
      update={(body, { version }) => api.put('/api/staff/live-word-list', { body: { ...body, version } })}
    />
  );
}
