import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { ApiError } from '../../api/client';
import { dropDrafts, useDrafts } from '../../stores/drafts';
import { useForm } from './useForm';

jest.mock('@react-navigation/native', () => ({ useNavigation() {}, usePreventRemove() {} }));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (_, { value }) => value }) }));
jest.mock('../confirm', () => ({}));

const schema = z.object({ name: z.string(), stock: z.coerce.number() });
const LAMP = { name: 'Lamp', stock: 50 };

function openForm(record, onSubmit) {
  const { result, rerender, unmount } = renderHook(
    (editing) =>
      useForm({
        schema,
        initialValues: { name: editing.name, stock: String(editing.stock) },
        editing,
        draft: '/lamp',
        onSubmit: (changes) => onSubmit(changes),
      }),
    { initialProps: record },
  );
  return {
    result,
    unmount,
    read: (next) => act(async () => rerender(next)),
    type: (name, value) => act(() => result.current.set(name, value)),
    save: () => act(() => result.current.submit()),
  };
}

beforeEach(dropDrafts);

test('fields left alone follow the record, and only the edit is sent, with what it replaced', async () => {
  const send = jest.fn();
  const form = openForm(LAMP, send);
  await form.type('stock', '70');
  await form.read({ name: 'Lantern', stock: 48 });
  expect(form.result.current.values).toEqual({ name: 'Lantern', stock: '70' });
  await form.save();
  expect(send).toHaveBeenLastCalledWith({ stock: 70, seen: { stock: 50 } });
  expect(form.result.current.dirty).toBe(false);
  expect(useDrafts.getState()).toEqual({});
});

test('a clash shows the other value, and the next save replaces just that', async () => {
  const details = [{ field: 'stock', code: 'edit_conflict', current: 48 }];
  const send = jest
    .fn()
    .mockRejectedValueOnce(new ApiError({ code: 'edit_conflict', details }, 409));
  const form = openForm(LAMP, send);
  await form.type('stock', '70');
  await form.read({ ...LAMP, stock: 48 });
  await form.save();
  expect(form.result.current.errorOf('stock')).toBe('48');
  // The value that the form opened with is a change too, now that the record has moved.
  await form.type('stock', '50');
  await form.save();
  expect(send).toHaveBeenLastCalledWith({ stock: 50, seen: { stock: 48 } });
});

test('a draft comes back with what it had seen, beside the newer record', async () => {
  const first = openForm(LAMP);
  await first.type('stock', '70');
  first.unmount();
  const send = jest.fn();
  const form = openForm({ name: 'Lantern', stock: 48 }, send);
  await form.save();
  expect(form.result.current.values).toEqual({ name: 'Lantern', stock: '70' });
  expect(send).toHaveBeenLastCalledWith({ stock: 70, seen: { stock: 50 } });
});
