import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { api } from '../../platform/api';
import { useAppNavigation } from '../../platform/navigation';
import { useSession } from '../../platform/session';
import { askConfirmation } from '../../ui/confirm';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useUiStrings } from '../../ui/strings';
import { showToast } from '../../ui/toast';
import { useCommunityMutation, type PostComment } from './queries';
import { useCommunityStrings } from './strings';

const DELETE_PATHS = { post: '/api/posts/{id}', comment: '/api/comments/{id}' } as const;

export interface ContentProps {
  kind: 'post' | 'comment';
  content: PostComment;
  /** Called once the content is deleted or its author is blocked. */
  onRemoved?: () => void;
}

export function ContentMenu({ kind, content: { id, author }, onRemoved }: ContentProps) {
  const t = useCommunityStrings();
  const tUi = useUiStrings();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const [isOpen, setIsOpen] = useState(false);

  function reportRemoval(message: string) {
    showToast(message);
    onRemoved?.();
  }

  const deletion = useCommunityMutation(
    () => api.delete(DELETE_PATHS[kind], { params: { path: { id } } }),
    () => reportRemoval(t('deleted')),
  );
  const block = useCommunityMutation(
    () => api.put('/api/blocked-members/{id}', { params: { path: { id: author.id } } }),
    () => reportRemoval(t('block.blocked')),
  );

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: t(`${kind}.deleteTitle`),
      message: t(`${kind}.deleteMessage`),
      confirmLabel: tUi('delete'),
      destructive: true,
    });
    setIsOpen(false);
    if (isConfirmed) deletion.mutate();
  }

  async function confirmAndBlock() {
    const isConfirmed = await askConfirmation({
      title: t('block.confirmTitle', { name: author.name }),
      message: t('block.confirmMessage'),
      confirmLabel: t('block.confirm'),
      destructive: true,
    });
    setIsOpen(false);
    if (isConfirmed) block.mutate();
  }

  function openReport() {
    setIsOpen(false);
    navigation.navigate('Report', { contentId: id });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        size={20}
        color="textMuted"
        label={t(`${kind}.menu`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t(`${kind}.title`)} onClose={() => setIsOpen(false)}>
        {user?.id === author.id ? (
          <ListRow icon={Trash} title={tUi('delete')} onPress={confirmAndDelete} />
        ) : (
          <Stack>
            <ListRow icon={Flag} title={t('report')} onPress={openReport} />
            {user && <ListRow icon={UserX} title={t('block.action')} onPress={confirmAndBlock} />}
          </Stack>
        )}
      </Sheet>
    </>
  );
}
