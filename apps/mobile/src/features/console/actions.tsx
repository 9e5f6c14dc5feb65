import { reasonBodySchema } from '@mall/core/contract/console';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { useIdempotencyKey } from '../../platform/api';
import { Button, type ButtonVariant } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { FormSheet } from '../../ui/form/form-sheet';
import { useForm } from '../../ui/form/use-form';
import type { IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { showErrorToast, showToast } from '../../ui/toast';
import { resolveFields, type FieldList } from './form/field-descriptor';
import { FormFields } from './form/form-fields';
import { useConsoleStrings } from './strings';

export interface IdempotencyHeader {
  'idempotency-key': string;
}

interface StaffActionProps {
  label: string;
  /** Says what will happen, before the action runs. */
  message?: string;
  successMessage?: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  disabled?: boolean;
  onSuccess?: () => void;
}

function useReportSuccess({ successMessage, onSuccess }: StaffActionProps) {
  const t = useConsoleStrings();
  const queryClient = useQueryClient();
  return () => {
    showToast(successMessage ?? t('action.done'));
    onSuccess?.();
    return queryClient.invalidateQueries();
  };
}

function TriggerButton({
  label,
  variant = 'secondary',
  icon,
  disabled,
  loading,
  onPress,
}: StaffActionProps & { loading?: boolean; onPress: () => unknown }) {
  return (
    <Button
      size="small"
      requiresNetwork
      label={label}
      variant={variant}
      icon={icon}
      disabled={disabled}
      loading={loading}
      onPress={onPress}
    />
  );
}

/** Sends one request, after a confirmation when it has a `message`. */
export function ActionButton({
  run,
  ...props
}: StaffActionProps & { run: (header: IdempotencyHeader) => Promise<unknown> }) {
  const { label, message, variant } = props;
  const withIdempotencyKey = useIdempotencyKey();
  const reportSuccess = useReportSuccess(props);
  const mutation = useMutation({
    mutationFn: () => withIdempotencyKey(label, run),
    onSuccess: reportSuccess,
    onError: showErrorToast,
  });

  async function confirmAndRun() {
    const isConfirmed =
      message === undefined ||
      (await askConfirmation({ title: label, message, destructive: variant === 'danger' }));
    if (isConfirmed) mutation.mutate();
  }

  return <TriggerButton {...props} loading={mutation.isPending} onPress={confirmAndRun} />;
}

interface FormActionProps<Values, Body> extends StaffActionProps {
  schema: z.ZodType<unknown, Body>;
  /** By field path: the message for a failed pattern or refinement. */
  messages?: Record<string, string>;
  initialValues: Values;
  fields: FieldList<NoInfer<Values>>;
  run: (body: NoInfer<Body>, header: IdempotencyHeader) => Promise<unknown>;
}

function ActionSheet<Values extends object, Body>({
  schema,
  messages,
  initialValues,
  fields,
  run,
  onClose,
  ...props
}: FormActionProps<Values, Body> & { onClose: () => void }) {
  const withIdempotencyKey = useIdempotencyKey();
  const reportSuccess = useReportSuccess(props);
  const form = useForm({
    schema,
    messages,
    initialValues,
    onSubmit: async (_output, body) => {
      await withIdempotencyKey(body, (header) => run(body, header));
      onClose();
      await reportSuccess();
    },
  });

  return (
    <FormSheet
      title={props.label}
      form={form}
      submitLabel={props.label}
      submitVariant={props.variant === 'danger' ? 'danger' : 'primary'}
      onClose={onClose}
    >
      {props.message !== undefined && <Text color="textMuted">{props.message}</Text>}
      <FormFields form={form} fields={resolveFields(fields, form.values)} />
    </FormSheet>
  );
}

/** Asks for `fields` in a sheet, then sends one request. */
export function FormAction<Values extends object, Body>(props: FormActionProps<Values, Body>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TriggerButton {...props} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Asks for the reason that the staff log keeps, then sends one request. */
export function ReasonAction(
  props: StaffActionProps & {
    run: (body: { reason: string }, header: IdempotencyHeader) => Promise<unknown>;
  },
) {
  const t = useConsoleStrings();
  return (
    <FormAction
      {...props}
      schema={reasonBodySchema}
      initialValues={{ reason: '' }}
      fields={[
        { name: 'reason', type: 'multiline', label: t('action.reason'), hint: t('action.reasonHint') },
      ]}
    />
  );
}
