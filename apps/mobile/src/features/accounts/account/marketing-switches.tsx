import type { MarketingConsents } from '@mall/core/contract/accounts';
import { api, getServerNow } from '../../../platform/api';
import { SwitchRow } from '../../../ui/choice';
import { useFormat } from '../../../ui/format';
import { QueryView } from '../../../ui/query-view';
import { Skeleton } from '../../../ui/skeleton';
import { showErrorToast, showToast } from '../../../ui/toast';
import { useAccountMutation, useAccountQuery, type Account } from '../queries';
import { useAccountStrings } from '../strings';

function ConsentSwitches({ consents }: Pick<Account, 'consents'>) {
  const t = useAccountStrings();
  const format = useFormat();
  const save = useAccountMutation((body: MarketingConsents) =>
    api.put('/api/account/marketing-consents', { body }),
  );
  const marketingConsent = consents.find(({ kind }) => kind === 'marketing');
  const savedAnswers = {
    marketing: marketingConsent !== undefined,
    nightMarketing: consents.some(({ kind }) => kind === 'nightMarketing'),
  };
  const answers = save.isPending ? save.variables : savedAnswers;

  function saveAnswers(changedKind: keyof MarketingConsents, nextAnswers: MarketingConsents) {
    // Korean law requires confirming each change with the sender's name and the date.
    const message = t(nextAnswers[changedKind] ? 'consents.granted' : 'consents.withdrawn', {
      label: t(`consents.${changedKind}`),
      date: format.date(getServerNow()),
    });
    save.mutate(nextAnswers, { onSuccess: () => showToast(message), onError: showErrorToast });
  }

  return (
    <>
      <SwitchRow
        label={t('consents.marketing')}
        description={
          marketingConsent
            ? t('consents.grantedOn', { date: format.date(marketingConsent.grantedAt) })
            : t('consents.marketingDescription')
        }
        value={answers.marketing}
        disabled={save.isPending}
        onChange={(marketing) => saveAnswers('marketing', { marketing, nightMarketing: false })}
      />
      <SwitchRow
        label={t('consents.nightMarketing')}
        description={t('consents.nightHours')}
        value={answers.nightMarketing}
        disabled={save.isPending || !answers.marketing}
        onChange={(nightMarketing) => saveAnswers('nightMarketing', { marketing: true, nightMarketing })}
      />
    </>
  );
}

export function MarketingSwitches() {
  return (
    <QueryView query={useAccountQuery()} skeleton={<Skeleton height={120} />}>
      {({ consents }) => <ConsentSwitches consents={consents} />}
    </QueryView>
  );
}
