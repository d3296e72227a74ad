import { useTranslation } from 'react-i18next';
import { useSetCartQty } from '../../api/cart';
import { useOnline } from '../../api/connection';
import { Button, ErrorNotice, Stack, Text } from '../../components';
import { space } from '../../theme';
import { isolate, localised } from '../../utils/format';

/** A line that is short of stock, with the offer of what is left. */
export function ShortLine({ line }) {
  const { t } = useTranslation();
  const online = useOnline();
  const setQty = useSetCartQty();
  const { productId, qty, stock } = line;
  const left = Math.min(qty, stock);
  return (
    <Stack gap={space.xs} align="flex-start">
      <Text bold numberOfLines={1}>
        {isolate(localised(line, 'title'))}
      </Text>
      <Text variant="caption">
        {t(left > 0 ? 'checkout.short.some' : 'checkout.short.none', { stock, qty })}
      </Text>
      <ErrorNotice error={setQty.error} />
      {left > 0 && (
        <Button
          small
          commits={left}
          kind="light"
          title={t('checkout.short.keep', { stock: left })}
          busy={setQty.isPending}
          disabled={!online}
          onPress={() => setQty.mutate({ productId, qty: left })}
        />
      )}
    </Stack>
  );
}

/** Why the order was not placed. A shortage lists the lines it removed, until they are put back. */
export function Refusal({ error, cart }) {
  const isOut = (line) => !cart?.items.some(({ productId }) => productId === line.productId);
  const removed = error?.values?.items?.filter(isOut);
  if (removed?.length === 0) return null;
  return (
    <ErrorNotice error={error}>
      {removed?.map((line) => (
        <ShortLine key={line.productId} line={line} />
      ))}
    </ErrorNotice>
  );
}
