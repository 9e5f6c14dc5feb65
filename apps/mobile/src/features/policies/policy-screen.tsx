import { policyKindSchema } from '@mall/core/contract/policies';
import { useQuery } from '@tanstack/react-query';
import { useLanguage } from '../../platform/i18n';
import type { ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BusinessDetails } from './business-details';
import PoliciesScreen from './policies-screen';
import { PolicyText } from './policy-text';
import { fetchPolicy } from './queries';
import { usePolicyStrings } from './strings';

function PolicyDocument({ route, navigation }: ScreenProps<'Policy'>) {
  const t = usePolicyStrings();
  const language = useLanguage();
  const format = useFormat();
  const { kind, version } = route.params;
  const query = useQuery({
    queryKey: ['policies', kind, version],
    queryFn: () => fetchPolicy(kind, version),
  });

  return (
    <Screen title={t(`kinds.${kind}`)} padded>
      <QueryView query={query}>
        {(policy) => (
          <>
            <Stack gap={4}>
              <Text variant="caption" color="textMuted">
                {t('version', { version: policy.version, date: format.date(policy.publishedAt) })}
              </Text>
              <PolicyText text={language === 'ko' ? policy.koreanText : policy.englishText} />
            </Stack>
            {policy.version > 1 && (
              <Button
                variant="outline"
                size="small"
                label={t('previousVersion')}
                onPress={() => navigation.push('Policy', { kind, version: policy.version - 1 })}
              />
            )}
            <BusinessDetails />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** A mistyped link shows the list of policies. */
export default function PolicyScreen(props: ScreenProps<'Policy'>) {
  const isKnownKind = policyKindSchema.safeParse(props.route.params.kind).success;
  return isKnownKind ? <PolicyDocument {...props} /> : <PoliciesScreen />;
}
