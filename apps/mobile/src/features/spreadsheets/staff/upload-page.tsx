import { CSV_ENCODINGS, IMPORT_KINDS, MAX_SPREADSHEET_ROWS } from '@mall/core/contract/spreadsheets';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { api } from '../../../platform/api';
import { getDeviceServices, type LocalFile } from '../../../platform/device';
import { Button } from '../../../ui/button';
import { RadioGroup } from '../../../ui/choice';
import { useFormat } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { Card, Stack } from '../../../ui/layout';
import { ErrorNotice } from '../../../ui/notice';
import { SegmentedTabs } from '../../../ui/tabs';
import { Text } from '../../../ui/text';
import { showErrorToast } from '../../../ui/toast';
import { ConsolePage } from '../../console/console-page';
import { useConsole } from '../../console/use-console';
import { DownloadButtons } from './download-buttons';
import { useImportPreferences } from './import-preferences';
import { useImportStrings } from './import-strings';
import { IMPORTS_QUERY_KEY, uploadSpreadsheet } from './queries';

export function UploadPage() {
  const t = useImportStrings();
  const format = useFormat();
  const queryClient = useQueryClient();
  const { openRecord } = useConsole();
  const { kind, encodings } = useImportPreferences();
  const encoding = encodings[kind] ?? 'utf8';
  const [file, setFile] = useState<LocalFile>();
  const upload = useMutation({
    mutationFn: (chosenFile: LocalFile) => uploadSpreadsheet(chosenFile, { kind, encoding }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: IMPORTS_QUERY_KEY }),
  });

  async function pickFile() {
    // Systems disagree about a CSV file's MIME type, so a filter would hide valid files.
    const pickedFile = await getDeviceServices().documents.pickDocument(['*/*']);
    if (!pickedFile) return;
    setFile(pickedFile);
    upload.reset();
  }

  return (
    <ConsolePage
      title={t('create')}
      bottomBar={
        <>
          {upload.error && <ErrorNotice error={upload.error} />}
          <Button
            label={t('check')}
            disabled={!file}
            loading={upload.isPending}
            requiresNetwork
            onPress={() => file && upload.mutate(file, { onSuccess: ({ id }) => openRecord(id) })}
          />
        </>
      }
    >
      <SegmentedTabs
        label={t('kind')}
        options={IMPORT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={(value) => useImportPreferences.setState({ kind: value })}
      />
      <Text variant="caption" color="textMuted">
        {t(`hints.${kind}`)}
      </Text>
      <DownloadButtons
        fileName={t('templateName', { kind: t(`kinds.${kind}`) })}
        getLabel={(fileFormat) => t(`templates.${fileFormat}`)}
        fetchFile={(query) =>
          api.get('/api/staff/import-templates/{kind}', {
            params: { path: { kind }, query },
            parseAs: 'arrayBuffer',
          })
        }
      />
      <Card align="center" gap={8} padding={24}>
        <Icon icon={FileSpreadsheet} size={32} color={file ? 'brand' : 'textMuted'} />
        {file && (
          <Text bold align="center">
            {file.name}
          </Text>
        )}
        <Text variant="caption" color="textMuted" align="center">
          {t('limits', { rowLimit: format.number(MAX_SPREADSHEET_ROWS) })}
        </Text>
        <Button
          size="small"
          variant="outline"
          label={t(file ? 'chooseAnotherFile' : 'chooseFile')}
          onPress={() => pickFile().catch(showErrorToast)}
        />
      </Card>
      {file && !/\.xlsx$/i.test(file.name) && (
        <Stack gap={4}>
          <Text bold>{t('encoding')}</Text>
          <RadioGroup
            label={t('encoding')}
            options={CSV_ENCODINGS.map((value) => ({
              value,
              label: t(`encodings.${value}`),
              description: t(`encodingHints.${value}`),
            }))}
            value={encoding}
            onChange={(value) =>
              useImportPreferences.setState({ encodings: { ...encodings, [kind]: value } })
            }
          />
        </Stack>
      )}
    </ConsolePage>
  );
}
