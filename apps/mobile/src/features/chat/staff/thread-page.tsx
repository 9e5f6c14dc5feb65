import type { MemberOverview } from '@mall/core/contract/inquiries';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { ErrorState } from '../../../ui/error-state';
import { IconButton } from '../../../ui/icon-button';
import { Divider, Row, Stack } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { SkeletonList } from '../../../ui/skeleton';
import { ConsolePage } from '../../console/console-page';
import { useConsole } from '../../console/use-console';
import { MemberPanel } from '../../inquiries/staff/member-panel';
import { MessageList } from '../message-list';
import { useThread } from '../use-thread';
import { ReplyBar } from './reply-bar';
import { useChatStaffStrings } from './strings';
import { ThreadActions } from './thread-actions';

const SIDE_PANEL_WIDTH = 250;
const MIN_WINDOW_WIDTH_FOR_PANEL = 1280;

export function ThreadPage({ threadId, member }: { threadId: string; member: MemberOverview }) {
  const t = useChatStaffStrings();
  const { openSection } = useConsole();
  const view = useThread(threadId, 'consultant');
  const hasSidePanel = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_PANEL;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ConsolePage
      title={member.name}
      scroll={false}
      actions={
        <>
          <ThreadActions view={view} />
          {!hasSidePanel && (
            <IconButton icon={UserRound} label={t('memberDetails')} onPress={() => setIsSheetOpen(true)} />
          )}
        </>
      }
      bottomBar={<ReplyBar view={view} />}
    >
      <Row flex align="stretch">
        <Stack flex>
          <MessageList
            view={view}
            empty={
              view.error ? (
                <ErrorState error={view.error} onRetry={view.catchUp} />
              ) : (
                <SkeletonList rows={3} />
              )
            }
            onOpenOrder={(id) => openSection('orders', { id })}
          />
        </Stack>
        {hasSidePanel && (
          <>
            <Divider vertical />
            <ScrollView
              style={{ flexGrow: 0, width: SIDE_PANEL_WIDTH }}
              contentContainerStyle={{ padding: 12 }}
            >
              <MemberPanel member={member} />
            </ScrollView>
          </>
        )}
      </Row>
      <Sheet visible={isSheetOpen} title={t('memberDetails')} onClose={() => setIsSheetOpen(false)}>
        <MemberPanel member={member} onLeave={() => setIsSheetOpen(false)} />
      </Sheet>
    </ConsolePage>
  );
}
