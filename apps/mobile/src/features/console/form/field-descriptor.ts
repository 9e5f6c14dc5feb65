import type { RecordKind } from '@mall/core/contract/console';
import type { ReactNode } from 'react';
import type { TextFieldKind } from '../../../ui/form/text-field';
import type { Form } from '../../../ui/form/use-form';
import type { Option } from '../../../ui/option';

type Control<Values> =
  | { type: 'text'; kind?: TextFieldKind; placeholder?: string }
  | { type: 'multiline'; characterLimit?: number }
  | { type: 'number'; unit?: string; signed?: boolean }
  | { type: 'won' | 'switch' | 'date' | 'dateTime' }
  | {
      type: 'select';
      options: readonly Option<string | number>[];
      /** The path of a dependent field, which a different choice empties. */
      clears?: string;
    }
  | { type: 'record' | 'records'; kind: RecordKind }
  | RowsControl<Values>
  | { type: 'custom'; render: (form: Form<Values>, path: string) => ReactNode };

export interface RowsControl<Values> {
  type: 'rows';
  /** Their names are keys of a row. */
  fields: FieldDescriptor<Values, string>[];
  emptyRow: object;
  addLabel: string;
}

export type FieldDescriptor<Values, Name extends string = keyof Values & string> = Control<Values> & {
  name: Name;
  label: string;
  hint?: string;
  /** The field may be left empty, which makes its value null. */
  nullable?: boolean;
  hidden?: boolean;
  disabled?: boolean;
  /** Shares a line with the next half-width field where there is room. */
  half?: boolean;
};

/** A function receives the current values, for fields that depend on others. */
export type FieldList<Values> = FieldDescriptor<Values>[] | ((values: Values) => FieldDescriptor<Values>[]);

export function resolveFields<Values>(fields: FieldList<Values>, values: Values): FieldDescriptor<Values>[] {
  return typeof fields === 'function' ? fields(values) : fields;
}
