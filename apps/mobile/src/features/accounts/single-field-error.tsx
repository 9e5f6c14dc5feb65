import { FormError } from '../../ui/form/form-error';
import type { Form } from '../../ui/form/use-form';

/** FormError for a form whose only field is `name`: a message beside that field needs no second one. */
export function SingleFieldError<Values>({
  form,
  name,
}: {
  form: Form<Values>;
  name: keyof Values & string;
}) {
  return form.field(name).error === undefined && <FormError form={form} />;
}
