import type { ReactNode } from 'react';
import { Divider, Row, Stack } from '../../ui/layout';
import { IsDetailContext } from './console-page';
import { useConsole } from './use-console';

const LIST_PANE_STYLE = { flex: 2, maxWidth: 420 };

interface ListDetailProps {
  list: ReactNode;
  renderDetail?: (id: string) => ReactNode;
}

/** Shows the open record beside `list` in a wide window, and instead of it on a phone. */
export function ListDetail({ list, renderDetail }: ListDetailProps) {
  const { recordId, isWide } = useConsole();
  const hasDetail = recordId !== undefined && renderDetail !== undefined;
  return (
    <Row flex align="stretch">
      {(isWide || !hasDetail) && (
        <Stack flex style={hasDetail && LIST_PANE_STYLE}>
          {list}
        </Stack>
      )}
      {isWide && hasDetail && <Divider vertical />}
      {hasDetail && (
        <Stack key={recordId} style={{ flex: 3 }}>
          <IsDetailContext value>{renderDetail(recordId)}</IsDetailContext>
        </Stack>
      )}
    </Row>
  );
}
