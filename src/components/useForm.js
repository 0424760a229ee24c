import { useState } from 'react';
import { getDotPath, safeParse } from 'valibot';
import { useTranslator } from './language';
import { hideToast, showError } from './toasts';

const findMessages = (issues, t) => {
  const found = {};
  for (const issue of issues) {
    found[getDotPath(issue)?.split('.')[0] ?? ''] ??= t(issue.message);
  }
  return found;
};

// `resumed` is what had been typed into the form before it was last left.
const useForm = (schema, initial, resumed = initial) => {
  const t = useTranslator();
  const [start, setStart] = useState(initial);
  const [values, replaceValues] = useState(resumed);
  const [errors, setErrors] = useState({});

  const setValues = changes => {
    replaceValues(current => ({ ...current, ...changes }));
    setErrors(current =>
      Object.fromEntries(
        Object.entries(current).filter(([name]) => !(name in changes)),
      ),
    );
  };
  const setValue = (name, value) => setValues({ [name]: value });
  const setError = (name, message) =>
    setErrors(current => ({ ...current, [name]: message }));

  const reset = (next = start) => {
    setStart(next);
    replaceValues(next);
    setErrors({});
  };

  const showIssues = issues => {
    const found = findMessages(issues, t);
    setErrors(found);
    // The field may be scrolled out of view, or the issue may have no field.
    const homeless = Object.keys(found).find(name => !(name in values));
    showError(found[homeless] ?? t('Check the marked fields.'));
  };

  const submit = onValid => async () => {
    const { success, output, issues } = safeParse(schema, values);
    if (!success) {
      return showIssues(issues);
    }
    setErrors({});
    hideToast();
    try {
      return await onValid(output);
    } catch (error) {
      if (!(error?.field in values)) {
        throw error;
      }
      setError(error.field, error.message);
      showError(t('Check the marked fields.'));
    }
  };

  return {
    values,
    errors,
    dirty: Object.keys(values).some(name => values[name] !== start[name]),
    field: name => ({
      value: values[name],
      error: errors[name],
      onChange: value => setValue(name, value),
    }),
    setValue,
    setValues,
    setError,
    reset,
    submit,
  };
};

export default useForm;
