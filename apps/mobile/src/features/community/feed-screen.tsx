import type { FeedQuery } from '@mall/core/contract/community';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import { useSession } from '../../platform/session';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { PostItem } from './post-item';
import { useFeed } from './queries';
import { useCommunityStrings } from './strings';

const FILTERS = ['all', 'mine'] as const;

export default function FeedScreen({ navigation }: ScreenProps<'Community'>) {
  const t = useCommunityStrings();
  const { user } = useSession();
  const [filter, setFilter] = useState<FeedQuery['filter']>('all');
  const feedQuery = useFeed(user ? filter : 'all');

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        user && (
          <IconButton
            icon={UserX}
            label={t('block.title')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        )
      }
      bottomBar={
        <Button icon={Pencil} label={t('write')} onPress={() => navigation.navigate('PostEditor')} />
      }
    >
      {user && (
        <Tabs
          label={t('title')}
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      <PagedList
        dividers
        estimatedRowHeight={200}
        query={feedQuery}
        getKey={(post) => post.id}
        renderItem={(post) => (
          <PostItem post={post} onOpen={() => navigation.navigate('Post', { postId: post.id })} />
        )}
        empty={<EmptyState icon={MessagesSquare} title={t('empty')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
