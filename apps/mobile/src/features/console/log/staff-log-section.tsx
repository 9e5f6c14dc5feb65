import { api, type ApiResponse } from '../../../platform/api';
import { useLanguage } from '../../../platform/i18n';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Card, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ConsolePage } from '../console-page';
import { RecordDetail } from '../record-detail';
import { RecordList } from '../record-list';
import { useConsoleStrings } from '../strings';
import { useConsole } from '../use-console';

type LogEntry = ApiResponse<'/api/staff/log/{id}'>;

const LOG_QUERY_KEY = ['staff', 'log'];

function useActionLabels() {
  const language = useLanguage();
  const { sections } = useConsole();
  const actions = sections.flatMap((section) => Object.entries(section.logActions ?? {}));
  return new Map(actions.map(([action, labels]) => [action, labels[language]]));
}

function OutcomeBadge({ statusCode }: Pick<LogEntry, 'statusCode'>) {
  const t = useConsoleStrings();
  if (statusCode === null) return <Badge label={t('log.unknown')} />;
  if (statusCode < 400) return <Badge tone="brand" label={t('log.succeeded')} />;
  return <Badge tone="warning" label={t('log.failed', { statusCode })} />;
}

function LogEntryPage({ entry }: { entry: LogEntry }) {
  const t = useConsoleStrings();
  const format = useFormat();
  const actionLabels = useActionLabels();
  const { openSection } = useConsole();
  const { targetId } = entry;
  const inputEntries = Object.entries(entry.input).filter(([name]) => name !== 'reason');

  return (
    <ConsolePage title={actionLabels.get(entry.action) ?? entry.action}>
      <OutcomeBadge statusCode={entry.statusCode} />
      <KeyValue
        label={t('log.staff')}
        value={[entry.staffName, entry.staffEmail].filter(Boolean).join(' · ')}
      />
      <KeyValue label={t('log.time')} value={format.dateTime(entry.createdAt)} />
      {entry.reason !== null && <KeyValue label={t('action.reason')} value={entry.reason} />}
      {inputEntries.length > 0 && (
        <Card background="surface" gap={12}>
          <Text bold heading={2}>
            {t('log.input')}
          </Text>
          {inputEntries.map(([name, value]) => (
            <Stack key={name}>
              <Text variant="small" color="textMuted">
                {name}
              </Text>
              <Text variant="caption" selectable>
                {typeof value === 'string' ? value : JSON.stringify(value)}
              </Text>
            </Stack>
          ))}
        </Card>
      )}
      {targetId !== null && (
        <Button
          variant="outline"
          size="small"
          label={t('log.sameTarget')}
          onPress={() => openSection('log', { search: targetId })}
        />
      )}
    </ConsolePage>
  );
}

export default function StaffLogSection() {
  const t = useConsoleStrings();
  const format = useFormat();
  const actionLabels = useActionLabels();

  return (
    <RecordList
      queryKey={LOG_QUERY_KEY}
      searchLabel={t('log.search')}
      filters={{
        action: {
          label: t('log.action'),
          options: Array.from(actionLabels, ([value, label]) => ({ value, label })),
        },
        from: { label: t('log.from'), type: 'date' },
        to: { label: t('log.to'), type: 'date' },
      }}
      fetchPage={(query) => api.get('/api/staff/log', { params: { query } })}
      columns={[
        { title: t('log.action'), render: (entry) => actionLabels.get(entry.action) ?? entry.action },
        { title: t('log.staff'), render: (entry) => entry.staffName },
        { title: t('log.time'), flex: 1.6, render: (entry) => format.dateTime(entry.createdAt) },
        { title: t('action.reason'), flex: 2, render: (entry) => entry.reason },
        { title: t('log.outcome'), render: (entry) => <OutcomeBadge statusCode={entry.statusCode} /> },
      ]}
      renderDetail={(id) => (
        <RecordDetail
          id={id}
          queryKey={LOG_QUERY_KEY}
          load={() => api.get('/api/staff/log/{id}', { params: { path: { id: Number(id) } } })}
        >
          {(entry) => <LogEntryPage entry={entry} />}
        </RecordDetail>
      )}
    />
  );
}
