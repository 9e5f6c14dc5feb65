import {
  MAX_POLICY_LENGTH,
  policyInputSchema,
  policyKindSchema,
  type PolicyInput,
} from '@mall/core/contract/policies';
import { api, type ApiResponse } from '../../../platform/api';
import { useAppNavigation } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/form/text-field';
import type { Form } from '../../../ui/form/use-form';
import { useFormat } from '../../../ui/format';
import { Notice } from '../../../ui/notice';
import type { FieldDescriptor } from '../../console/form/field-descriptor';
import { RecordForm } from '../../console/record-form';
import { RecordList } from '../../console/record-list';
import { fetchPolicy } from '../queries';
import { usePolicyStrings } from '../strings';

const EDITOR_HEIGHT = 420;
const POLICIES_QUERY_KEY = ['staff', 'policies'];

const policyTextsSchema = policyInputSchema.omit({ version: true });
type PolicyTexts = Omit<PolicyInput, 'version'>;

async function fetchAllPolicies() {
  const policies = await Promise.all(policyKindSchema.options.map((kind) => fetchPolicy(kind)));
  return { items: policies.map((policy) => ({ ...policy, id: policy.kind })), nextCursor: null };
}

function PolicyForm({ id }: { id: string }) {
  const t = usePolicyStrings();
  const navigation = useAppNavigation();

  function buildTextField(name: keyof PolicyTexts): FieldDescriptor<PolicyTexts> {
    const label = t(`editor.${name}`);
    const renderField = (form: Form<PolicyTexts>) => (
      <TextField
        multiline
        label={label}
        hint={t('editor.syntax')}
        characterLimit={MAX_POLICY_LENGTH}
        style={{ height: EDITOR_HEIGHT }}
        {...form.field(name)}
      />
    );
    return { type: 'custom', name, label, render: renderField };
  }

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
      fields={[buildTextField('koreanText'), buildTextField('englishText')]}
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
