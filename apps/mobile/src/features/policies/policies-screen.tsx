import { policyKindSchema } from '@mall/core/contract/policies';
import { useAppNavigation } from '../../platform/navigation';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { usePolicyStrings } from './strings';

export default function PoliciesScreen() {
  const t = usePolicyStrings();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')} padded>
      <Stack>
        {policyKindSchema.options.map((kind) => (
          <ListRow
            key={kind}
            title={t(`kinds.${kind}`)}
            onPress={() => navigation.push('Policy', { kind })}
          />
        ))}
      </Stack>
    </Screen>
  );
}
