import { useState } from 'react';
import { api } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { CopyButton } from '../../../ui/copy-button';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { ActionButton } from '../../console/actions';
import { Panel } from './panel';
import { useHostStrings } from './strings';

const HIDDEN_KEY = '•'.repeat(16);

/** The key starts hidden, because hosts share and film their screens. */
export function IngestPanel({
  streamId,
  ingest,
}: {
  streamId: string;
  ingest: { url: string; key: string };
}) {
  const t = useHostStrings();
  const [isKeyShown, setIsKeyShown] = useState(false);
  return (
    <Panel title={t('ingest.title')} hint={t('ingest.hint')}>
      <ListRow
        title={t('ingest.url')}
        description={ingest.url}
        trailing={<CopyButton label={t('ingest.url')} text={ingest.url} />}
      />
      <ListRow
        title={t('ingest.key')}
        description={isKeyShown ? ingest.key : HIDDEN_KEY}
        trailing={<CopyButton label={t('ingest.key')} text={ingest.key} />}
      />
      <Row wrap gap={8}>
        <Button
          size="small"
          variant="neutral"
          label={t(isKeyShown ? 'ingest.hideKey' : 'ingest.showKey')}
          onPress={() => setIsKeyShown(!isKeyShown)}
        />
        <ActionButton
          variant="neutral"
          label={t('ingest.rotate')}
          message={t('ingest.rotateMessage')}
          run={() =>
            api.post('/api/staff/live-streams/{id}/rotate-key', { params: { path: { id: streamId } } })
          }
        />
      </Row>
    </Panel>
  );
}
