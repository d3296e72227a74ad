import { useOnline } from '../api/connection';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';
import { QueryState } from './states';

/** Stands in for a screen that needs its `query` before it can be drawn. */
export function LoadingScreen({ query, ...screen }) {
  return (
    <Screen {...screen}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

/** A form above its one button, named `action`. Offline it keeps its input, and cannot be sent. */
export function FormScreen({ form, action, actionStyle, disabled, ...screen }) {
  const online = useOnline();
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={form.error ?? (form.incomplete && 'fields_to_fix')} />
          <Button
            commits
            title={action}
            busy={form.busy}
            disabled={!online || disabled}
            onPress={form.submit}
            style={actionStyle}
          />
        </>
      }
      {...screen}
    />
  );
}
