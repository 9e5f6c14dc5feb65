import type { ReactNode } from 'react';
import { Button, type ButtonVariant } from '../button';
import { Sheet } from '../sheet';
import { FormError } from './form-error';
import type { Form } from './use-form';
import { confirmDiscard } from './use-unsaved-changes-guard';

interface FormSheetProps<Values> {
  title: string;
  form: Form<Values>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  onClose: () => void;
  children: ReactNode;
}

/** An open sheet that submits `form`, and asks before closing over unsaved changes. */
export function FormSheet<Values>({
  title,
  form,
  submitLabel,
  submitVariant,
  onClose,
  children,
}: FormSheetProps<Values>) {
  async function confirmAndClose() {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={() => void confirmAndClose()}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={submitLabel}
            variant={submitVariant}
            loading={form.isSubmitting}
            requiresNetwork
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
