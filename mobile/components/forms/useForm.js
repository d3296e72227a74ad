import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldProblems } from '../../../rules/forms/fields.js';
import { errorText } from '../../i18n/errorText';
import { dropDraft } from '../../stores/drafts';
import { confirm } from '../confirm';
import { useEdits } from './useEdits';

/**
 * A form over a schema from rules/forms. `onSubmit` gets the clean values. When it throws, the
 * error shows beside the field that its details or `errorFields` ({code: field}) name, and
 * otherwise becomes `form.error`. Leaving with unsaved changes asks first, unless `guard` is false.
 * A form that `clears` starts afresh after each success.
 *
 * A form that is `editing` a record submits only its changed fields, with `seen`: the record's
 * values that they replace. `draft` is the URL that the form writes to; with it, what was typed
 * outlives a reload.
 */
export function useForm({
  schema,
  initialValues,
  onSubmit,
  errorFields = {},
  guard = true,
  clears,
  editing,
  draft,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [refusal, setRefusal] = useState(null);
  const sending = useRef(false);

  const formik = useFormik({
    initialValues,
    async onSubmit(values) {
      const { success, data } = schema.safeParse(values);
      if (!success || sending.current) return;
      sending.current = true;
      setRefusal(null);
      const changes = editing && edits.changesIn(data);
      const finish = () => edits.restart(clears ? initialValues : values, changes);
      try {
        await onSubmit(changes || data, values);
        finish();
      } catch (error) {
        if (error.isDone) return finish();
        if (!error.code) console.error(error);
        if (error.code === 'edit_conflict') edits.seeConflict(error);
        setRefusal({ error, values });
      } finally {
        sending.current = false;
      }
    },
  });

  const edits = useEdits(formik, { initialValues, record: editing, draft });

  const { values, touched, submitCount } = formik;
  const isField = ({ field }) => Boolean(field) && field.split('.')[0] in values;
  const problems = fieldProblems(schema.safeParse(values).error?.issues ?? []);
  const refused = refusal ? refusedFields(refusal.error, errorFields).filter(isField) : [];

  function problemOf(name) {
    const concerns = ({ field }) => field === name || field.startsWith(`${name}.`);
    const unchanged = refusal && getIn(refusal.values, name) === getIn(values, name);
    // Not on blur: an error that appeared then would move the button from under the thumb.
    const shown = submitCount > 0 || getIn(touched, name);
    return (shown && problems.find(concerns)) || (unchanged && refused.find(concerns));
  }

  const unsaved = guard && edits.dirty;

  async function leave(go) {
    const agreed =
      !unsaved ||
      sending.current ||
      (await confirm({
        icon: 'create-outline',
        title: t('common.discard.title'),
        text: t('common.discard.text'),
        action: t('common.discard.action'),
        cancel: t('common.discard.cancel'),
        danger: true,
      }));
    if (!agreed) return;
    if (draft && !sending.current) dropDraft(draft);
    go();
  }

  usePreventRemove(unsaved, ({ data }) => leave(() => navigation.dispatch(data.action)));

  const unplaced = submitCount > 0 ? problems.find((problem) => !isField(problem)) : null;

  return {
    values,
    dirty: edits.dirty,
    busy: formik.isSubmitting,
    error: unplaced ?? (refused.length === 0 ? refusal?.error : null),
    /** A refused field may be out of sight of the button. */
    incomplete: submitCount > 0 && Object.keys(values).some(problemOf),
    /** `show` words the value that someone else gave the field, if that is its problem. */
    errorOf(name, show = String) {
      const problem = problemOf(name);
      if (!problem) return null;
      const isShowable = ['string', 'number'].includes(typeof problem.current);
      return isShowable
        ? t('common.changedTo', { value: show(problem.current) })
        : errorText(problem);
    },
    valueOf: (name) => getIn(values, name),
    set: (name, value) => formik.setFieldValue(name, value),
    reveal: (name) => formik.setFieldTouched(name),
    // A second submit would end at once, and take the first one's busy state with it.
    submit: () => sending.current || formik.submitForm(),
    reset(next = initialValues) {
      setRefusal(null);
      edits.restart(next);
    },
    leave,
  };
}

const CODE_ERRORS = { wrong_code: 'code', code_expired: 'code' };

function refusedFields({ code, values, details }, errorFields) {
  const field = errorFields[code] ?? CODE_ERRORS[code];
  if (field) return [{ field, code, values }];
  return details ?? [];
}
