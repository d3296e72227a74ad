import { useEffect, useRef, useState } from 'react';
import { dropDraft, saveDraft, useDrafts } from '../../stores/drafts';

const isSame = (one, other) => JSON.stringify(one ?? null) === JSON.stringify(other ?? null);

const pick = (record, names) =>
  Object.fromEntries(names.map((name) => [name, record[name] ?? null]));

/** The names of the fields that no longer hold what the form opened with. */
export const editedFields = (opened, typed) =>
  Object.keys(opened).filter((name) => !isSame(typed[name], opened[name]));

// A photo is a {uri} until it is uploaded, and a reload ends its upload.
const withoutUploads = (value) =>
  Array.isArray(value) ? value.filter((item) => !item?.uri) : value?.uri ? '' : value;

/**
 * Tracks what was edited in a Formik form. While a `record` is being edited, the fields left alone
 * follow it, and each edited one remembers the value that it replaced, in `seen`. With a `draft`
 * URL the edits are kept on the device.
 */
export function useEdits(formik, { initialValues, record, draft }) {
  const opened = useRef(initialValues);
  const seen = useRef(record);
  const [conflict, setConflict] = useState(null);
  const { values, setFieldValue, resetForm } = formik;
  const edited = editedFields(opened.current, values);

  const follow = (name) => {
    opened.current = { ...opened.current, [name]: initialValues[name] };
    seen.current = { ...seen.current, [name]: record[name] };
  };

  // The effects below run for a change of their one cause, and read the rest as it then stands.
  /* eslint-disable react-hooks/exhaustive-deps */
  useEffect(() => {
    for (const name of record ? Object.keys(initialValues) : []) {
      if (edited.includes(name) && !isSame(record[name], seen.current[name])) continue;
      follow(name);
      if (!edited.includes(name) && !isSame(values[name], initialValues[name]))
        setFieldValue(name, initialValues[name]);
    }
  }, [JSON.stringify(record), conflict]);

  useEffect(() => {
    if (!draft) return;
    const saved = useDrafts.getState()[draft];
    for (const [name, value] of Object.entries(saved?.values ?? {}))
      if (name in initialValues) setFieldValue(name, value);
    if (record) seen.current = { ...seen.current, ...saved?.seen };
  }, [draft]);

  const hadEdits = useRef(false);
  useEffect(() => {
    if (!draft) return;
    const typed = Object.fromEntries(edited.map((name) => [name, withoutUploads(values[name])]));
    if (edited.length > 0)
      saveDraft(draft, { values: typed, seen: pick(seen.current ?? {}, edited) });
    else if (hadEdits.current) dropDraft(draft);
    hadEdits.current = edited.length > 0;
  }, [values, edited.length]);

  // A write from before a restart turned out to be done, so what it sent is a draft no longer.
  const hasDraft = useDrafts((drafts) => draft in drafts);
  useEffect(() => {
    const isGone = draft && !(draft in useDrafts.getState());
    if (isGone && hadEdits.current && !formik.isSubmitting) resetForm({ values: opened.current });
  }, [hasDraft, formik.isSubmitting]);
  /* eslint-enable react-hooks/exhaustive-deps */

  return {
    dirty: edited.length > 0,
    /** The edited fields of the clean `data`, with what each replaced. */
    changesIn: (data) => ({
      ...Object.fromEntries(edited.map((name) => [name, data[name]])),
      seen: pick(seen.current, edited),
    }),
    /** The user is being shown the values that an edit_conflict names, and may now replace them. */
    seeConflict(error) {
      for (const { field, current } of error.details)
        seen.current = { ...seen.current, [field]: current };
      setConflict(error);
    },
    /** Starts again from `next`. `saved` are the record's new values, until it is read again. */
    restart(next, saved) {
      seen.current = { ...seen.current, ...saved };
      opened.current = next;
      resetForm({ values: next });
    },
  };
}
