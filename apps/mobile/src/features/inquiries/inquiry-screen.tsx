import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from '../../platform/api';
import type { ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard';
import { Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useUiStrings } from '../../ui/strings';
import { showErrorToast, showToast } from '../../ui/toast';
import { useGoBack } from '../../ui/use-go-back';
import { InquiryThread } from './inquiry-thread';
import { InquiryPostForm, useInquiryPostDraft } from './post-form';
import { INQUIRIES_KEY, useInquiry } from './queries';
import { useInquiryStrings } from './strings';

function FollowUpForm({ inquiryId }: { inquiryId: string }) {
  const t = useInquiryStrings();
  const draft = useInquiryPostDraft('/api/inquiries/{id}/posts', inquiryId);
  useUnsavedChangesGuard(draft.form.hasUnsavedChanges);
  return <InquiryPostForm label={t('followUp')} draft={draft} />;
}

function DeleteButton({ id }: { id: string }) {
  const t = useInquiryStrings();
  const tUi = useUiStrings();
  const queryClient = useQueryClient();
  const goBack = useGoBack();
  const deletion = useMutation({
    mutationFn: () => api.delete('/api/inquiries/{id}', { params: { path: { id } } }),
    onError: showErrorToast,
    onSuccess: () => {
      goBack();
      showToast(t('deleted'));
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: INQUIRIES_KEY }),
  });

  async function confirmDeletion() {
    if (await askConfirmation({ title: t('deleteTitle'), confirmLabel: tUi('delete'), destructive: true }))
      deletion.mutate();
  }

  return (
    <Button
      variant="text"
      size="small"
      label={tUi('delete')}
      loading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

export default function InquiryScreen({ route, navigation }: ScreenProps<'Inquiry'>) {
  const t = useInquiryStrings();
  const { inquiryId } = route.params;
  const query = useInquiry(inquiryId);
  const isDeletable = query.data?.isMine && !query.data.posts.some((post) => post.isAnswer);

  return (
    <Screen
      title={t('detailTitle')}
      padded
      onRefresh={query.refetch}
      actions={isDeletable && <DeleteButton id={inquiryId} />}
    >
      <QueryView query={query}>
        {(inquiry) => (
          <Stack gap={24}>
            <InquiryThread
              inquiry={inquiry}
              onOpenOrder={(orderId) => navigation.push('OrderDetail', { orderId })}
            />
            {inquiry.isMine && <FollowUpForm key={inquiryId} inquiryId={inquiryId} />}
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
