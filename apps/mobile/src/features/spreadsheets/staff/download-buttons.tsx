import {
  FILE_FORMATS,
  MIME_TYPES,
  type DownloadQuery,
  type FileFormat,
} from '@mall/core/contract/spreadsheets';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { getDeviceServices } from '../../../platform/device';
import { useLanguage } from '../../../platform/i18n';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { showErrorToast } from '../../../ui/toast';

interface DownloadButtonsProps {
  /** Without an extension. */
  fileName: string;
  getLabel: (format: FileFormat) => string;
  fetchFile: (query: DownloadQuery) => Promise<ArrayBuffer>;
}

export function DownloadButtons({ fileName, getLabel, fetchFile }: DownloadButtonsProps) {
  const language = useLanguage();
  const download = useMutation({
    mutationFn: async (format: FileFormat) =>
      getDeviceServices().documents.saveDocument({
        name: `${fileName.replace(/[^\p{L}\p{N}]+/gu, '-')}.${format}`,
        mimeType: MIME_TYPES[format],
        content: await fetchFile({ format, language }),
      }),
    onError: showErrorToast,
  });

  return (
    <Row wrap gap={8}>
      {FILE_FORMATS.map((format) => (
        <Button
          key={format}
          size="small"
          variant="secondary"
          icon={Download}
          label={getLabel(format)}
          loading={download.isPending && download.variables === format}
          requiresNetwork
          onPress={() => download.mutate(format)}
        />
      ))}
    </Row>
  );
}
