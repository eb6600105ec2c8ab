import { useFormik, yupToFormErrors } from 'formik';
import { useAction } from './useAction.js';
import { useWords } from './useWords.js';

/**
 * A form over a schema from domain/. `onSave` gets the clean values, and then just those that the
 * user changed, so that an edit never overwrites what someone else did to another field.
 */
export function useForm({ schema, initialValues, onSave }) {
  const { explain } = useWords();
  const saving = useAction(onSave, { once: true });
  const formik = useFormik({
    initialValues,
    validate: (values) =>
      schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors),
    onSubmit(values) {
      const clean = schema.cast(values);
      const wasChanged = ([name]) => values[name] !== formik.initialValues[name];
      return saving.run(clean, Object.fromEntries(Object.entries(clean).filter(wasChanged)));
    },
  });

  const tried = formik.submitCount > 0;
  return {
    values: formik.values,
    setValue: formik.setFieldValue,
    /** Props for the control that edits one value. */
    field: (name) => ({
      value: formik.values[name],
      onChange: (value) => formik.setFieldValue(name, value, tried),
      error: tried && formik.errors[name] ? explain(formik.errors[name]) : undefined,
    }),
    submit: formik.submitForm,
    dirty: formik.dirty,
    busy: saving.busy,
    saved: saving.done,
    problem: tried && !formik.isValid ? explain({ code: 'checkFields' }) : saving.problem,
  };
}
