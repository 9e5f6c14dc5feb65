import { RecordEditor, type EditorDescription } from './form/record-editor';
import { RecordDetail, type RecordSource } from './record-detail';
import { NEW_RECORD_ID } from './use-console';

/**
 * Creates, edits and deletes one kind of record from a description of its fields and requests.
 * `Values` has a default because TypeScript checks `fields` once before it infers from `toValues`.
 */
export function RecordForm<Item, Values extends object = Record<string, unknown>, Body = unknown>({
  id,
  queryKey,
  load,
  ...description
}: RecordSource<Item> & EditorDescription<Item, Values, Body>) {
  if (id === NEW_RECORD_ID && description.create) return <RecordEditor {...description} record={undefined} />;
  return (
    <RecordDetail id={id} queryKey={queryKey} load={load}>
      {(record) => <RecordEditor {...description} record={record} />}
    </RecordDetail>
  );
}
