import type { ConsentKind } from '@mall/core/contract/accounts';
import type { PolicyKind } from '@mall/core/contract/policies';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useAppNavigation } from '../../../platform/navigation';
import { Checkbox } from '../../../ui/choice';
import { FieldError } from '../../../ui/form/field';
import type { Form } from '../../../ui/form/use-form';
import { IconButton } from '../../../ui/icon-button';
import { Divider, Stack } from '../../../ui/layout';
import { useAccountStrings } from '../strings';
import type { SignUpValues } from './use-sign-up-form';

const consentRows: { kind: ConsentKind; isRequired: boolean; policyKind?: PolicyKind }[] = [
  { kind: 'age14', isRequired: true },
  { kind: 'terms', isRequired: true, policyKind: 'terms' },
  { kind: 'privacy', isRequired: true, policyKind: 'privacy' },
  { kind: 'marketing', isRequired: false, policyKind: 'marketing' },
  { kind: 'nightMarketing', isRequired: false, policyKind: 'marketing' },
];

export function ConsentChecklist({ form }: { form: Form<SignUpValues> }) {
  const t = useAccountStrings();
  const navigation = useAppNavigation();
  const { value: consents, onChange: setConsents } = form.field('consents');
  const hasError = consentRows.some(({ kind }) => form.fieldAt(`consents.${kind}`).error);

  function setAllConsents(isGranted: boolean) {
    setConsents({
      age14: isGranted,
      terms: isGranted,
      privacy: isGranted,
      marketing: isGranted,
      nightMarketing: isGranted,
    });
  }

  function setConsent(kind: ConsentKind, isGranted: boolean) {
    const nextConsents = { ...consents, [kind]: isGranted };
    // The night-time consent only extends the marketing one.
    if (kind === 'nightMarketing' && isGranted) nextConsents.marketing = true;
    if (!nextConsents.marketing) nextConsents.nightMarketing = false;
    setConsents(nextConsents);
  }

  return (
    <Stack>
      <Checkbox
        label={t('consents.all')}
        description={t('consents.allDescription')}
        value={Object.values(consents).every(Boolean)}
        onChange={setAllConsents}
      />
      <FieldError error={hasError ? t('consents.missing') : undefined} />
      <Stack paddingY={4}>
        <Divider />
      </Stack>
      {consentRows.map(({ kind, isRequired, policyKind }) => {
        const label = t(`consents.${kind}`);
        return (
          <Checkbox
            key={kind}
            label={t(isRequired ? 'consents.required' : 'consents.optional', { label })}
            value={consents[kind]}
            onChange={(isGranted) => setConsent(kind, isGranted)}
            trailing={
              policyKind && (
                <IconButton
                  icon={ChevronRight}
                  size={20}
                  color="textMuted"
                  label={t('consents.read', { label })}
                  onPress={() => navigation.navigate('Policy', { kind: policyKind })}
                />
              )
            }
          />
        );
      })}
    </Stack>
  );
}
