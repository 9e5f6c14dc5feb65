import { inquiryPostInputSchema, MAX_INQUIRY_BODY_LENGTH } from '@mall/core/contract/inquiries';
import { useQueryClient } from '@tanstack/react-query';
import { api, useIdempotencyKey } from '../../platform/api';
import { Button } from '../../ui/button';
import { FormError } from '../../ui/form/form-error';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Stack } from '../../ui/layout';
import { PhotoPicker } from '../photos/photo-picker';
import { usePhotoDraft } from '../photos/use-photo-draft';
import { INQUIRIES_KEY } from './queries';
import { useInquiryStrings } from './strings';

type PostPath = '/api/inquiries/{id}/posts' | '/api/staff/inquiries/{id}/answers';

/** The draft of a member's follow-up or a consultant's answer. */
export function useInquiryPostDraft(path: PostPath, id: string) {
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();
  const photoDraft = usePhotoDraft(`inquiry:${id}`);
  const form = useForm({
    schema: inquiryPostInputSchema,
    initialValues: { body: '' },
    onSubmit: async (values): Promise<void> => {
      const body = { ...values, photoIds: photoDraft.photoIds };
      await withIdempotencyKey(body, (header) => api.post(path, { params: { path: { id }, header }, body }));
      await queryClient.invalidateQueries({ queryKey: INQUIRIES_KEY });
      photoDraft.clear();
      form.reset();
    },
  });
  return { form, photoDraft };
}

export function InquiryPostForm({
  label,
  draft: { form, photoDraft },
}: {
  label: string;
  draft: ReturnType<typeof useInquiryPostDraft>;
}) {
  const t = useInquiryStrings();
  return (
    <Stack gap={12}>
      <TextField label={label} multiline characterLimit={MAX_INQUIRY_BODY_LENGTH} {...form.field('body')} />
      <PhotoPicker draft={photoDraft} />
      <FormError form={form} />
      <Button
        label={t('send')}
        disabled={!photoDraft.isReady}
        loading={form.isSubmitting}
        requiresNetwork
        onPress={form.submit}
      />
    </Stack>
  );
}
