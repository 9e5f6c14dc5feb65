import { nameChangeSchema } from '@mall/core/contract/accounts';
import { api } from '../../../platform/api';
import type { ScreenProps } from '../../../platform/navigation';
import { refreshSession, useSession } from '../../../platform/session';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { useUnsavedChangesGuard } from '../../../ui/form/use-unsaved-changes-guard';
import { Screen } from '../../../ui/screen';
import { useUiStrings } from '../../../ui/strings';
import { showToast } from '../../../ui/toast';
import { useAccountMutation } from '../queries';
import { SingleFieldError } from '../single-field-error';
import { useAccountStrings } from '../strings';

export default function ChangeNameScreen({ navigation }: ScreenProps<'ChangeName'>) {
  const t = useAccountStrings();
  const tUi = useUiStrings();
  const { user } = useSession();
  const save = useAccountMutation((name: string) => api.put('/api/account/name', { body: { name } }));
  const form = useForm({
    schema: nameChangeSchema,
    initialValues: { name: user?.name ?? '' },
    onSubmit: async ({ name }) => {
      await save.mutateAsync(name);
      await refreshSession();
      showToast(t('account.nameChanged'));
      navigation.goBack();
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Screen title={t('account.changeName')} padded>
      <TextField
        label={t('name')}
        kind="name"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <SingleFieldError form={form} name="name" />
      <Button label={tUi('save')} loading={form.isSubmitting} requiresNetwork onPress={form.submit} />
    </Screen>
  );
}
