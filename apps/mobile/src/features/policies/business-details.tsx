import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useMallDetails } from './queries';
import { usePolicyStrings } from './strings';

const DETAIL_NAMES = [
  'companyName',
  'representative',
  'registrationNumber',
  'mailOrderNumber',
  'address',
  'privacyOfficer',
  'phone',
  'email',
] as const;

export function BusinessDetails() {
  const t = usePolicyStrings();
  const { data: mall } = useMallDetails();
  if (!mall) return null;

  return (
    <Stack gap={4} padding={16} radius="medium" background="surface">
      <Text variant="caption" bold color="textMuted" heading={2}>
        {t('business.title')}
      </Text>
      {DETAIL_NAMES.map((name) => (
        <Text key={name} variant="small" color="textMuted" selectable>
          {t(`business.${name}`)}: {mall[name]}
        </Text>
      ))}
    </Stack>
  );
}
