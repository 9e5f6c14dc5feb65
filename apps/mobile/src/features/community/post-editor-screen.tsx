import { MAX_POST_LENGTH, postFormSchema } from '@mall/core/contract/community';
import { countCharacters } from '@mall/core/text/count-characters';
import { api } from '../../platform/api';
import { useAppNavigation } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { createFormDrafts } from '../../ui/form/form-drafts';
import { FormError } from '../../ui/form/form-error';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { PhotoPicker } from '../photos/photo-picker';
import { usePhotoDraft } from '../photos/use-photo-draft';
import { clearPostIdempotencyKeys, getPostIdempotencyKey } from './post-idempotency-key';
import { useRefreshCommunity } from './queries';
import { useCommunityStrings } from './strings';

const DRAFT_KEY = 'post';
const EMPTY_VALUES = { text: '' };

const postDrafts = createFormDrafts<typeof EMPTY_VALUES>('post-drafts');

function PostForm() {
  const t = useCommunityStrings();
  const navigation = useAppNavigation();
  const refreshCommunity = useRefreshCommunity();
  const photos = usePhotoDraft(DRAFT_KEY);
  const form = useForm({
    schema: postFormSchema,
    initialValues: postDrafts.readDraft(DRAFT_KEY) ?? EMPTY_VALUES,
    onSubmit: async ({ text }) => {
      const body = { text, photoIds: photos.photoIds };
      const header = { 'idempotency-key': getPostIdempotencyKey(body) };
      const post = await api.post('/api/posts', { params: { header }, body });
      clearPostIdempotencyKeys();
      postDrafts.clearDraft(DRAFT_KEY);
      photos.clear();
      void refreshCommunity();
      showToast(t('editor.posted'));
      navigation.replace('Post', { postId: post.id });
    },
  });
  postDrafts.useAutosave(DRAFT_KEY, form.values, EMPTY_VALUES);

  return (
    <Screen
      padded
      title={t('write')}
      bottomBar={
        <Stack gap={8}>
          <FormError form={form} />
          <Button
            requiresNetwork
            label={t('editor.submit')}
            loading={form.isSubmitting}
            disabled={!photos.isReady}
            onPress={form.submit}
          />
        </Stack>
      }
    >
      <TextField
        multiline
        label={t('editor.text')}
        placeholder={t('editor.placeholder')}
        hint={t('editor.draftHint')}
        characterLimit={MAX_POST_LENGTH}
        characterCount={countCharacters(form.values.text)}
        {...form.field('text')}
      />
      <PhotoPicker draft={photos} />
      <Notice message={t('editor.rules')} />
    </Screen>
  );
}

export default function PostEditorScreen() {
  return postDrafts.useIsLoaded() ? <PostForm /> : null;
}
