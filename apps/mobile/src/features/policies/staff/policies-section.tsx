import { MAX_POLICY_LENGTH, policyInputSchema, policyKindSchema } from '@mall/core/contract/policies';
import { api, type ApiResponse } from '../../../platform/api';
import { useAppNavigation } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import { useFormat } from '../../../ui/format';
import { Notice } from '../../../ui/notice';
import { RecordForm } from '../../console/record-form';
import { RecordList } from '../../console/record-list';
import { fetchPolicy } from '../queries';
import { usePolicyStrings } from '../strings';

const POLICIES_QUERY_KEY = ['staff', 'policies'];

const policyTextsSchema = policyInputSchema.omit({ version: true });

async function fetchAllPolicies() {
  const policies = await Promise.all(policyKindSchema.options.map((kind) => fetchPolicy(kind)));
  return { items: policies.map((policy) => ({ ...policy, id: policy.kind })), nextCursor: null };
}

function PolicyForm({ id }: { id: string }) {
  const t = usePolicyStrings();
  const navigation = useAppNavigation();

  return (
    <RecordForm
      id={id}
      queryKey={POLICIES_QUERY_KEY}
      load={() => fetchPolicy(policyKindSchema.parse(id))}
      schema={policyTextsSchema}
      toValues={(policy?: ApiResponse<'/api/policies/{kind}'>) => ({
        koreanText: policy?.koreanText ?? '',
        englishText: policy?.englishText ?? '',
      })}
      getTitle={(policy) => t(policy ? `kinds.${policy.kind}` : 'title')}
      renderHeader={() => <Notice message={t('editor.notice')} />}
      renderActions={({ kind }) => (
        <Button
          variant="text"
          size="small"
          label={t('editor.view')}
          onPress={() => navigation.navigate('Policy', { kind })}
        />
      )}
      fields={[
        {
          name: 'koreanText',
          type: 'multiline',
          label: t('editor.koreanText'),
          hint: t('editor.syntax'),
          characterLimit: MAX_POLICY_LENGTH,
        },
        {
          name: 'englishText',
          type: 'multiline',
          label: t('editor.englishText'),
          hint: t('editor.syntax'),
          characterLimit: MAX_POLICY_LENGTH,
        },
      ]}
      update={(body, { kind, version }) =>
        api.put('/api/staff/policies/{kind}', { params: { path: { kind } }, body: { ...body, version } })
      }
    />
  );
}

export default function PoliciesSection() {
  const t = usePolicyStrings();
  const format = useFormat();
  return (
    <RecordList
      queryKey={POLICIES_QUERY_KEY}
      fetchPage={fetchAllPolicies}
      columns={[
        { title: t('editor.policy'), render: ({ kind }) => t(`kinds.${kind}`) },
        {
          title: t('editor.currentVersion'),
          render: ({ version, publishedAt }) => t('version', { version, date: format.date(publishedAt) }),
        },
      ]}
      renderDetail={(id) => <PolicyForm id={id} />}
    />
  );
}
