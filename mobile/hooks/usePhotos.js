import { useEffect, useRef, useState } from 'react';
import { uploadPhoto } from '../api/photos';
import { pickPhotos } from '../device/photo';

/**
 * The photos of a form's field, whose value is a list of ids, or one id or ''. Until its upload
 * succeeds a photo stands there as it was picked, which no schema accepts, so the form waits for it.
 */
export function usePhotos(form, name, max) {
  const value = form.valueOf(name);
  const several = Array.isArray(value);
  const entries = [value || []].flat();
  const [previews, setPreviews] = useState({});
  const [pickError, setPickError] = useState(null);

  // Uploads finish in any order, and between renders.
  const latest = useRef();
  useEffect(() => {
    latest.current = [value || []].flat();
  }, [value]);

  function change(update) {
    latest.current = update(latest.current);
    form.set(name, several ? latest.current : (latest.current[0] ?? ''));
  }

  async function send({ uri, mimeType }) {
    const become = (next) => change((all) => all.map((one) => (one.uri === uri ? next : one)));
    become({ uri, mimeType });
    try {
      const id = await uploadPhoto({ uri, mimeType });
      setPreviews((known) => ({ ...known, [id]: uri }));
      become(id);
    } catch ({ code, values }) {
      become({ uri, mimeType, error: { code, values } });
    }
  }

  const room = (several ? max : 1) - entries.length;

  async function add() {
    setPickError(null);
    const picked = await pickPhotos(room).catch(() => {
      setPickError('not_an_image');
      return [];
    });
    const added = picked.filter(({ uri }) => !latest.current.some((one) => one.uri === uri));
    change((all) => [...all, ...added]);
    added.forEach(send);
  }

  const failed = entries.filter(({ error }) => error);
  return {
    several,
    list: entries.map((entry) => (entry.uri ? entry : { id: entry, uri: previews[entry] })),
    hasRoom: room > 0,
    blocksForm: Boolean(form.errorOf(name)) && entries.some(({ uri }) => uri),
    error: failed[0]?.error ?? pickError,
    add,
    remove: (index) => change((all) => all.filter((_, at) => at !== index)),
    retry: failed.length > 0 ? () => failed.forEach(send) : null,
  };
}
