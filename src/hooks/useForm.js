import { useFormik, yupToFormErrors } from 'formik';
import { useCallback, useMemo, useState } from 'react';
import { useAction } from './useAction.js';
import { useWords } from './useWords.js';

const NO_ERRORS = {};

/** Gives the `clean` values, or else the `errors`. */
function check(values, schema) {
  try {
    return { clean: schema.validateSync(values, { abortEarly: false, stripUnknown: true }) };
  } catch (error) {
    return { errors: yupToFormErrors(error) };
  }
}

/**
 * A form over a schema from domain/. `onSave` gets the clean values, and then just those that the
 * user changed, so that an edit never overwrites what someone else did to another field.
 */
export function useForm({ schema, initialValues, onSave }) {
  const { explain } = useWords();
  const [opened] = useState(initialValues);
  const saving = useAction(onSave, { final: true });

  const { values, setFieldValue, dirty, submitCount, submitForm } = useFormik({
    initialValues: opened,
    validateOnChange: false,
    validate: (typed) => check(typed, schema).errors,
  });
  // Formik's own errors would go stale, since a schema can depend on more than the values.
  const checked = useMemo(() => check(values, schema), [values, schema]);
  const errors = (submitCount > 0 && checked.errors) || NO_ERRORS;

  function save(clean) {
    const wasChanged = ([name]) => values[name] !== opened[name];
    return saving.run(clean, Object.fromEntries(Object.entries(clean).filter(wasChanged)));
  }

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
    /** What would be saved, unless a value is wrong. */
    clean: checked.clean,
    setValue: setFieldValue,
    /** Props for the control that edits one value. The function stays the same through a save. */
    field,
    // Formik redraws the form four times on its way to a save, so it is asked only to show errors.
    submit: () => (checked.clean ? save(checked.clean) : submitForm()),
    dirty,
    busy: saving.busy,
    refusals: submitCount,
    problem: Object.keys(errors).length > 0 ? explain({ code: 'checkFields' }) : saving.problem,
  };
}
