import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { hasErrorCode, useIdempotencyKey } from '../../../platform/api';
import { Button } from '../../../ui/button';
import { askConfirmation } from '../../../ui/confirm';
import { FormError } from '../../../ui/form/form-error';
import { useForm, type Form } from '../../../ui/form/use-form';
import { Row, Stack } from '../../../ui/layout';
import { ErrorNotice, Notice } from '../../../ui/notice';
import { useUiStrings } from '../../../ui/strings';
import { showToast } from '../../../ui/toast';
import type { IdempotencyHeader } from '../actions';
import { ConsolePage } from '../console-page';
import { useConsoleStrings } from '../strings';
import { useConsole, useConsoleGuard } from '../use-console';
import { ConflictNotice } from './conflict-notice';
import { resolveFields, type FieldList } from './field-descriptor';
import { FormFields } from './form-fields';
import { isSameValue, mergeEdits } from './merge-edits';

export interface EditorDescription<Item, Values, Body> {
  /** The contract's schema of the request body, without `version`. */
  schema: z.ZodType<unknown, Body>;
  /** By field path: the message for a failed pattern or refinement. */
  messages?: Record<string, string>;
  /** The form's values for `record`, which is undefined for a new one. */
  toValues: (record: Item | undefined) => Values;
  getTitle: (record: Item | undefined) => string;
  fields: FieldList<NoInfer<Values>>;
  create?: (body: NoInfer<Body>, header: IdempotencyHeader) => Promise<{ id: string | number }>;
  /** Sends `record.version` with `body`. */
  update: (body: NoInfer<Body>, record: Item) => Promise<unknown>;
  remove?: (record: Item) => Promise<unknown>;
  /** Says why a deletion was refused with `recordInUse`, and what to do instead. */
  inUseMessage?: string;
  /** The names of the fields that can no longer change in `record`. */
  listLockedFields?: (record: Item) => readonly string[];
  /** Buttons for the header of an existing record. */
  renderActions?: (record: Item) => ReactNode;
  renderHeader?: (record: Item | undefined, form: Form<Values>) => ReactNode;
  renderFooter?: (record: Item | undefined, form: Form<Values>) => ReactNode;
}

function DeletionError({ error, inUseMessage }: { error: Error; inUseMessage: string | undefined }) {
  if (inUseMessage !== undefined && hasErrorCode(error, 'recordInUse'))
    return <Notice tone="warning" message={inUseMessage} />;
  return <ErrorNotice error={error} />;
}

export function RecordEditor<Item, Values extends object, Body>({
  record,
  schema,
  messages,
  toValues,
  getTitle,
  fields,
  create,
  update,
  remove,
  inUseMessage,
  listLockedFields,
  renderActions,
  renderHeader,
  renderFooter,
}: EditorDescription<Item, Values, Body> & { record: Item | undefined }) {
  const t = useConsoleStrings();
  const tUi = useUiStrings();
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();
  const { isWide, openRecord, closeRecord } = useConsole();
  // The record that the form's values derive from. Saving sends its version, never that of an unmerged refetch.
  const baseRecordRef = useRef(record);
  const [conflict, setConflict] = useState<{ changedNames: string[] } | null>(null);

  async function updateRecord(body: Body, baseRecord: Item) {
    try {
      await update(body, baseRecord);
      setConflict(null);
    } catch (error) {
      if (hasErrorCode(error, 'versionConflict')) setConflict(conflict ?? { changedNames: [] });
      throw error;
    } finally {
      await queryClient.invalidateQueries();
    }
  }

  const form = useForm({
    schema,
    messages,
    initialValues: toValues(record),
    onSubmit: async (_output, body) => {
      if (baseRecordRef.current !== undefined) {
        await updateRecord(body, baseRecordRef.current);
      } else if (create) {
        const { id } = await withIdempotencyKey(body, (header) => create(body, header));
        void queryClient.invalidateQueries();
        openRecord(String(id));
      }
      showToast(t('form.saved'));
    },
  });

  const mergeRecord = useEffectEvent((remoteRecord: Item | undefined) => {
    const remoteValues = toValues(remoteRecord);
    const { mergedValues, remotelyChangedNames } = mergeEdits(
      toValues(baseRecordRef.current),
      form.values,
      remoteValues,
    );
    baseRecordRef.current = remoteRecord;
    form.reset(remoteValues);
    if (!form.hasUnsavedChanges) return;
    form.setValues(mergedValues);
    if (remotelyChangedNames.length > 0)
      setConflict({ changedNames: [...(conflict?.changedNames ?? []), ...remotelyChangedNames] });
  });
  useEffect(() => {
    if (!form.isSubmitting && record !== baseRecordRef.current) mergeRecord(record);
  }, [record, form.isSubmitting]);

  const deletion = useMutation({
    mutationFn: async (deletedRecord: Item) => remove?.(deletedRecord),
    onSuccess: () => {
      closeRecord();
      showToast(t('form.deleted'));
      void queryClient.invalidateQueries();
    },
  });
  useConsoleGuard(form.hasUnsavedChanges && !deletion.isPending && !deletion.isSuccess);

  function saveRecord() {
    deletion.reset();
    form.submit();
  }

  async function confirmDeletion(deletedRecord: Item) {
    const isConfirmed = await askConfirmation({
      title: t('form.deleteTitle'),
      message: getTitle(deletedRecord),
      confirmLabel: tUi('delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(deletedRecord);
  }

  const storedValues = toValues(record);
  const lockedNames = record !== undefined && listLockedFields ? listLockedFields(record) : [];
  // A field that was edited before it became locked stays enabled, so that the edit can be undone.
  const descriptors = resolveFields(fields, form.values).map((field) =>
    lockedNames.includes(field.name) && isSameValue(form.values[field.name], storedValues[field.name])
      ? { ...field, disabled: true }
      : field,
  );
  const changedFields = descriptors.filter(({ name }) => conflict?.changedNames.includes(name));

  return (
    <ConsolePage
      title={getTitle(record)}
      actions={record !== undefined && renderActions?.(record)}
      bottomBar={
        <>
          {conflict && !form.error ? (
            <Notice tone="warning" message={t('conflict.message')} />
          ) : (
            <FormError form={form} />
          )}
          {deletion.isError && <DeletionError error={deletion.error} inUseMessage={inUseMessage} />}
          <Row gap={8} justify="flex-end">
            {remove && record !== undefined && (
              <Button
                variant="danger"
                size="small"
                label={tUi('delete')}
                loading={deletion.isPending}
                requiresNetwork
                onPress={() => confirmDeletion(record)}
              />
            )}
            <Stack flex={!isWide} style={{ minWidth: 140 }}>
              <Button
                size="small"
                label={tUi('save')}
                loading={form.isSubmitting}
                requiresNetwork
                onPress={saveRecord}
              />
            </Stack>
          </Row>
        </>
      }
    >
      {changedFields.length > 0 && (
        <ConflictNotice form={form} fields={changedFields} remoteValues={storedValues} />
      )}
      {renderHeader?.(record, form)}
      <FormFields form={form} fields={descriptors} />
      {renderFooter?.(record, form)}
    </ConsolePage>
  );
}
