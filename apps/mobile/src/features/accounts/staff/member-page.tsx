import { roleSchema } from '@mall/core/contract/fields';
import { roleChangeSchema } from '@mall/core/contract/members';
import { api, type ApiResponse } from '../../../platform/api';
import { refreshSession, useSession } from '../../../platform/session';
import { Button } from '../../../ui/button';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Divider, Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { FormAction, ReasonAction } from '../../console/actions';
import { ConsolePage } from '../../console/console-page';
import { useConsole } from '../../console/use-console';
import { useLevelName } from '../../coupons/use-level-name';
import { useAccountStrings } from '../strings';
import { useMemberStrings } from './strings';

interface MemberProps {
  member: ApiResponse<'/api/staff/members/{id}'>;
}

function MemberActions({ member }: MemberProps) {
  const t = useMemberStrings();
  const { user } = useSession();
  const { openSection } = useConsole();
  const params = { path: { id: member.id } };
  const roleOptions = roleSchema.options.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`roleDescriptions.${role}`),
  }));

  return (
    <Row wrap gap={8}>
      <Button
        variant="secondary"
        size="small"
        label={t('viewOrders')}
        onPress={() => openSection('orders', { search: member.email ?? member.id })}
      />
      {user?.role === 'merchandiser' && (
        <FormAction
          label={t('changeRole')}
          message={t('changeRoleMessage')}
          schema={roleChangeSchema}
          initialValues={{ role: member.role }}
          fields={[{ name: 'role', type: 'select', label: t('role'), options: roleOptions }]}
          run={(body) => api.put('/api/staff/members/{id}/role', { params, body })}
          // The merchandiser may have changed their own role.
          onSuccess={() => void refreshSession()}
        />
      )}
      {member.phone !== null && (
        <ReasonAction
          variant="outline"
          label={t('releasePhone')}
          message={t('releasePhoneMessage')}
          run={(body) => api.post('/api/staff/members/{id}/release-phone', { params, body })}
        />
      )}
    </Row>
  );
}

export function MemberPage({ member }: MemberProps) {
  const t = useMemberStrings();
  const tAccount = useAccountStrings();
  const getLevelName = useLevelName();
  const format = useFormat();
  const notSet = tAccount('account.notSet');

  return (
    <ConsolePage title={member.name}>
      {member.deletionRequestedAt !== null && (
        <Notice message={t('deletionRequested', { date: format.date(member.deletionRequestedAt) })} />
      )}
      <KeyValue label={tAccount('phone')} value={member.phone ? format.phone(member.phone) : notSet} />
      <KeyValue label={tAccount('email')} value={member.email ?? notSet} />
      <KeyValue label={t('level')} value={getLevelName(member.level)} />
      <KeyValue label={t('role')} value={t(`roles.${member.role}`)} />
      <KeyValue label={t('joined')} value={format.dateTime(member.createdAt)} />
      <MemberActions member={member} />
      <Divider />
      <Stack>
        <Text variant="subtitle" heading={2}>
          {t('consents')}
        </Text>
        {member.consents.map(({ id, kind, grantedAt, withdrawnAt }) => (
          <ListRow
            key={id}
            title={tAccount(`consents.${kind}`)}
            description={t('grantedAt', { time: format.dateTime(grantedAt) })}
            value={withdrawnAt ? t('withdrawnAt', { date: format.date(withdrawnAt) }) : undefined}
          />
        ))}
      </Stack>
    </ConsolePage>
  );
}
