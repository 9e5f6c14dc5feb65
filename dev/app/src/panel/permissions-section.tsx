import { ChipGroup } from '@mall/mobile/src/ui/chip';
import { Stack } from '@mall/mobile/src/ui/layout';
import { Text } from '@mall/mobile/src/ui/text';
import { useQueryClient } from '@tanstack/react-query';
import { getPermissionState, setPermissionState, useDevDevice } from '../stand-ins/dev-device';
import { useDevStrings } from '../strings';

const names = ['camera', 'photoLibrary', 'contacts', 'notifications', 'biometrics'] as const;
const states = ['granted', 'denied', 'undetermined', 'unavailable'] as const;

export function PermissionsSection() {
  const t = useDevStrings();
  const device = useDevDevice();
  const queryClient = useQueryClient();
  const options = states.map((state) => ({ value: state, label: t(`permissions.states.${state}`) }));

  return (
    <>
      {names.map((name) => (
        <Stack key={name}>
          <Text bold>{t(`permissions.names.${name}`)}</Text>
          <ChipGroup
            wrap
            label={t(`permissions.names.${name}`)}
            options={options}
            value={getPermissionState(name, device)}
            onChange={(state) => {
              setPermissionState(name, state);
              void queryClient.invalidateQueries({ queryKey: ['permission'] });
            }}
          />
        </Stack>
      ))}
      <Text variant="caption" color="textMuted">
        {t('permissions.note')}
      </Text>
    </>
  );
}
