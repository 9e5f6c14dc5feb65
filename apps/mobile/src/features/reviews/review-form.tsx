import {
  MAX_REVIEW_LENGTH,
  MIN_REVIEW_LENGTH,
  reviewFormSchema,
  type ReviewInput,
} from '@mall/core/contract/reviews';
import { SPONSORED_MARK } from '@mall/core/reviews/review-text';
import { countCharacters } from '@mall/core/text/count-characters';
import { useState } from 'react';
import { api, useIdempotencyKey } from '../../platform/api';
import { Button } from '../../ui/button';
import { createFormDrafts } from '../../ui/form/form-drafts';
import { FormError } from '../../ui/form/form-error';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StarsInput } from '../../ui/stars';
import { useUiStrings } from '../../ui/strings';
import { showToast } from '../../ui/toast';
import { useGoBack } from '../../ui/use-go-back';
import { PhotoPicker } from '../photos/photo-picker';
import { usePhotoDraft } from '../photos/use-photo-draft';
import { useRefreshReviews, type ReviewLine } from './queries';
import { ReviewedProduct } from './reviewed-product';
import { useReviewStrings } from './strings';
import { usePolicyAction } from './use-policy-action';

export const reviewDrafts = createFormDrafts<{ rating: number; text: string }>('review-drafts');

export function ReviewForm({ line }: { line: ReviewLine }) {
  const { review } = line;
  const t = useReviewStrings();
  const tUi = useUiStrings();
  const goBack = useGoBack();
  const policyAction = usePolicyAction();
  const refreshReviews = useRefreshReviews();
  const withIdempotencyKey = useIdempotencyKey();
  const photos = usePhotoDraft(`review:${line.id}`, review?.photoIds);
  const [unchangedValues] = useState({ rating: review?.rating ?? 0, text: review?.text ?? '' });

  function saveReview(body: ReviewInput) {
    if (review) return api.put('/api/reviews/{id}', { params: { path: { id: review.id } }, body });
    return withIdempotencyKey(body, (header) =>
      api.post('/api/review-lines/{id}/review', { params: { header, path: { id: line.id } }, body }),
    );
  }

  const form = useForm({
    schema: reviewFormSchema,
    initialValues: reviewDrafts.readDraft(line.id) ?? unchangedValues,
    messages: { rating: t('editor.ratingRequired') },
    onSubmit: async (values) => {
      await saveReview({ ...values, photoIds: photos.photoIds });
      reviewDrafts.clearDraft(line.id);
      photos.clear();
      refreshReviews();
      showToast(t('editor.saved'));
      goBack();
    },
  });
  reviewDrafts.useAutosave(line.id, form.values, unchangedValues);

  return (
    <Screen
      padded
      title={t(review ? 'edit' : 'write')}
      bottomBar={
        <Stack gap={8}>
          <FormError form={form} />
          <Button
            requiresNetwork
            label={review ? tUi('save') : t('editor.submit')}
            loading={form.isSubmitting}
            disabled={!photos.isReady}
            onPress={form.submit}
          />
        </Stack>
      }
    >
      <ReviewedProduct title={line.title} image={line.image} optionLabel={line.optionLabel} />
      {line.isSponsored && <Notice tone="brand" message={t('editor.sponsored', { mark: SPONSORED_MARK })} />}
      <StarsInput label={t('editor.rating')} {...form.field('rating')} />
      <TextField
        multiline
        label={t('editor.text')}
        placeholder={t('editor.placeholder', { minLength: MIN_REVIEW_LENGTH })}
        hint={t('editor.draftHint')}
        characterLimit={MAX_REVIEW_LENGTH}
        characterCount={countCharacters(form.values.text)}
        {...form.field('text')}
      />
      <PhotoPicker draft={photos} />
      <Button variant="text" size="small" {...policyAction} />
    </Screen>
  );
}
