import { useFormik, yupToFormErrors } from 'formik';
import { useCallback, useState } from 'react';
import { useAction } from './useAction.js';
import { useWords } from './useWords.js';

const NO_ERRORS = {};

function errorsIn(values, schema) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return NO_ERRORS;
  } catch (error) {
    return yupToFormErrors(error);
  }
}

/**
 * A form over a schema from domain/. `onSave` gets the clean values, and then just those that the
 * user changed, so that an edit never overwrites what someone else did to another field.
 */
export function useForm({ schema, initialValues, onSave }) {
  const { explain } = useWords();
  const [opened] = useState(initialValues);
  const saving = useAction(onSave, { once: true });

  function save(values) {
    const clean = schema.cast(values, { stripUnknown: true });
    const wasChanged = ([name]) => values[name] !== opened[name];
    return saving.run(clean, Object.fromEntries(Object.entries(clean).filter(wasChanged)));
  }

  const validate = (values) => errorsIn(values, schema);
  const formik = useFormik({
    initialValues: opened,
    validateOnChange: false,
    validate,
    onSubmit: save,
  });

  // Worked out afresh, since a schema can depend on more than the values.
  const errors = formik.submitCount > 0 ? errorsIn(formik.values, schema) : NO_ERRORS;
  const { values, setFieldValue } = formik;
  const field = useCallback(
    (name) => ({
      value: values[name],
      onChange: (value) => setFieldValue(name, value),
      error: errors[name] && explain(errors[name]),
    }),
    [values, errors, setFieldValue, explain],
  );
  return {
    values,
    setValue: setFieldValue,
    /** Props for the control that edits one value. The function stays the same through a save. */
    field,
    // Formik redraws the form four times on its way to a save, so it is asked only to show errors.
    submit: () => (validate(values) === NO_ERRORS ? save(values) : formik.submitForm()),
    dirty: formik.dirty,
    busy: saving.busy,
    saved: saving.done,
    problem: Object.keys(errors).length > 0 ? explain({ code: 'checkFields' }) : saving.problem,
  };
}
