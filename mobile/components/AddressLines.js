import { useTranslation } from 'react-i18next';
import { formatPhone, isolate } from '../utils/format';
import { Stack } from './layout';
import { Text } from './Text';

/** A saved address, or an order's copy of one, which is null once the account is deleted. */
export function AddressLines({ address, ...rest }) {
  const { t } = useTranslation();
  if (!address) return null;
  const { recipient, emirate, area, street, building, phone } = address;
  const joined = (...parts) => parts.filter(Boolean).map(isolate).join(t('common.comma'));
  return (
    <Stack gap={0} {...rest}>
      <Text bold>{joined(area, t(`addresses.emirates.${emirate}`))}</Text>
      <Text color="quiet">{joined(building, street)}</Text>
      <Text color="quiet" maxFontSizeMultiplier={1.6}>
        {joined(recipient, formatPhone(phone))}
      </Text>
    </Stack>
  );
}
