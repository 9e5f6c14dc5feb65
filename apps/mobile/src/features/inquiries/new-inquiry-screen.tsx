import {
  inquiryInputSchema,
  MAX_INQUIRY_BODY_LENGTH,
  MAX_INQUIRY_TITLE_LENGTH,
} from '@mall/core/contract/inquiries';
import { useQueryClient } from '@tanstack/react-query';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { api, useIdempotencyKey } from '../../platform/api';
import type { ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choice';
import { FormError } from '../../ui/form/form-error';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { useUnsavedChangesGuard } from '../../ui/form/use-unsaved-changes-guard';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { PhotoPicker } from '../photos/photo-picker';
import { usePhotoDraft } from '../photos/use-photo-draft';
import { DraftSubject } from './draft-subject';
import { OrderPickerSheet } from './order-picker-sheet';
import { INQUIRIES_KEY } from './queries';
import { useInquiryStrings } from './strings';

export default function NewInquiryScreen({ route, navigation }: ScreenProps<'NewInquiry'>) {
  const t = useInquiryStrings();
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();
  const productId = route.params?.productId;
  const [orderId, setOrderId] = useState(route.params?.orderId);
  const [isPickingOrder, setIsPickingOrder] = useState(false);
  const photoDraft = usePhotoDraft(`new-inquiry:${productId ?? 'general'}`);

  const form = useForm({
    schema: inquiryInputSchema,
    initialValues: { title: '', body: '', isPrivate: false },
    onSubmit: async (values) => {
      const body = { ...values, productId, orderId, photoIds: photoDraft.photoIds };
      const { id } = await withIdempotencyKey(body, (header) =>
        api.post('/api/inquiries', { params: { header }, body }),
      );
      photoDraft.clear();
      void queryClient.invalidateQueries({ queryKey: INQUIRIES_KEY });
      showToast(t('submitted'));
      navigation.replace('Inquiry', { inquiryId: id });
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Screen
      title={t('ask')}
      padded
      bottomBar={
        <>
          <FormError form={form} />
          <Button
            label={t('submit')}
            disabled={!photoDraft.isReady}
            loading={form.isSubmitting}
            requiresNetwork
            onPress={form.submit}
          />
        </>
      }
    >
      <DraftSubject
        subject={{ productId, orderId }}
        onRemove={orderId ? () => setOrderId(undefined) : undefined}
      />
      {!productId && !orderId && (
        <Button
          variant="outline"
          icon={Package}
          label={t('attachOrder')}
          onPress={() => setIsPickingOrder(true)}
        />
      )}
      <TextField label={t('title')} characterLimit={MAX_INQUIRY_TITLE_LENGTH} {...form.field('title')} />
      <TextField
        label={t('body')}
        multiline
        characterLimit={MAX_INQUIRY_BODY_LENGTH}
        {...form.field('body')}
      />
      <PhotoPicker draft={photoDraft} />
      {productId && !orderId ? (
        <Checkbox label={t('keepPrivate')} description={t('publicHint')} {...form.field('isPrivate')} />
      ) : (
        <Notice message={t('privateHint')} />
      )}
      {isPickingOrder && <OrderPickerSheet onSelect={setOrderId} onClose={() => setIsPickingOrder(false)} />}
    </Screen>
  );
}
