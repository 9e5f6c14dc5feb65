import { Notice } from '../notice';

/** Says why the last submit failed. Place it beside the submit button, since the field may be scrolled away. */
export function FormError({ form }: { form: { error: string | undefined } }) {
  return form.error === undefined ? null : <Notice tone="warning" message={form.error} />;
}
