import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { errorText } from '../i18n/errorText';
import { radius, space, themedStyles, useColors } from '../theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={useColors().link}
      aria-label={t('common.loading')}
      style={{ padding: space.xl }}
    />
  );
}

/** An icon's tile over a centred title and text. */
export function Message({ icon, tone, title, text, ...heading }) {
  return (
    <Stack align="center">
      <IconTile name={icon} tone={tone} size={64} />
      <Stack gap={space.xs} style={{ maxWidth: '100%' }}>
        <Text variant="heading" align="center" {...heading}>
          {title}
        </Text>
        {Boolean(text) && (
          <Text color="quiet" align="center">
            {text}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

/** Says what is missing and, with `action` and `onPress`, what to do next. */
export function EmptyState({ icon, tone, title, text, action, onPress }) {
  const styles = useStyles();
  return (
    <Stack align="center" style={styles.box}>
      <Message {...{ icon, tone, title, text }} />
      {Boolean(action) && <Button small kind="secondary" title={action} onPress={onPress} />}
    </Stack>
  );
}

export function Failure({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('common.loadFailed')}
      text={errorText(error)}
      action={t('common.retry')}
      onPress={onRetry}
    />
  );
}

/** Calls `children` with the data of a query, or of each in a list, once all of it is there. */
export function QueryState({ query, children }) {
  const { t } = useTranslation();
  const queries = [query].flat();
  const waiting = queries.filter(({ data }) => data === undefined);
  if (waiting.length === 0) return children(...queries.map(({ data }) => data));
  if (waiting.some(({ isPaused }) => isPaused)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.notSaved')}
        text={t('common.notSavedText')}
      />
    );
  }
  // React Query redraws for each field that is read, so `isFetching` is read last.
  const failed = waiting.find((one) => one.isError && !one.isFetching);
  if (!failed) return <Loading />;
  return (
    <Failure error={failed.error} onRetry={() => waiting.forEach(({ refetch }) => refetch())} />
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
