import { roleSchema } from '@mall/core/contract/fields';
import { api } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { RecordDetail } from '../../console/record-detail';
import { RecordList } from '../../console/record-list';
import { useLevelName } from '../../coupons/use-level-name';
import { useAccountStrings } from '../strings';
import { MemberPage } from './member-page';
import { useMemberStrings } from './strings';

const MEMBERS_QUERY_KEY = ['staff', 'members'];

export default function MembersSection() {
  const t = useMemberStrings();
  const tAccount = useAccountStrings();
  const getLevelName = useLevelName();
  const format = useFormat();
  const roleOptions = roleSchema.options.map((role) => ({ value: role, label: t(`roles.${role}`) }));

  return (
    <RecordList
      queryKey={MEMBERS_QUERY_KEY}
      searchLabel={t('search')}
      filters={{
        role: { label: t('role'), options: roleOptions },
        joinedOn: { label: t('joined'), type: 'date' },
      }}
      fetchPage={(query) => api.get('/api/staff/members', { params: { query } })}
      columns={[
        { title: tAccount('name'), render: (member) => member.name },
        { title: tAccount('phone'), flex: 1.3, render: ({ phone }) => phone && format.phone(phone) },
        { title: tAccount('email'), flex: 2, render: (member) => member.email },
        { title: t('level'), tableOnly: true, render: (member) => getLevelName(member.level) },
        { title: t('joined'), flex: 1.3, tableOnly: true, render: (member) => format.date(member.createdAt) },
        {
          title: t('role'),
          render: ({ role }) => (
            <Badge tone={role === 'member' ? 'neutral' : 'brand'} label={t(`roles.${role}`)} />
          ),
        },
      ]}
      renderDetail={(id) => (
        <RecordDetail
          id={id}
          queryKey={MEMBERS_QUERY_KEY}
          load={() => api.get('/api/staff/members/{id}', { params: { path: { id } } })}
        >
          {(member) => <MemberPage member={member} />}
        </RecordDetail>
      )}
    />
  );
}
