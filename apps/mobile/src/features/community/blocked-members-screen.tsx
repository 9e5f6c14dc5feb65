import UserX from 'lucide-react-native/icons/user-x';
import { api } from '../../platform/api';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useBlockedMembers, useCommunityMutation } from './queries';
import { useCommunityStrings } from './strings';

export default function BlockedMembersScreen() {
  const t = useCommunityStrings();
  const membersQuery = useBlockedMembers();
  const unblock = useCommunityMutation((id: string) =>
    api.delete('/api/blocked-members/{id}', { params: { path: { id } } }),
  );

  return (
    <Screen title={t('block.title')} scroll={false}>
      <PagedList
        dividers
        query={membersQuery}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <ListRow
            title={member.name}
            trailing={
              <Button
                requiresNetwork
                variant="outline"
                size="small"
                label={t('block.unblock')}
                loading={unblock.isPending && unblock.variables === member.id}
                onPress={() => unblock.mutate(member.id)}
              />
            }
          />
        )}
        empty={<EmptyState icon={UserX} title={t('block.empty')} message={t('block.emptyMessage')} />}
      />
    </Screen>
  );
}
