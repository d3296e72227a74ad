import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lineValue } from '../../rules/money.js';
import { formatAed, isolate, localised } from '../utils/format';
import { Tappable } from './Button';
import { Row, Stack } from './layout';
import { Picture } from './Picture';
import { Text } from './Text';

/**
 * An item of a cart, an order or a return; one with no `unitPrice` shows only its quantity.
 * `end` replaces the line's value, and children go under the text.
 */
export function OrderLine({ item, onPress, end, children }) {
  const { t } = useTranslation();
  const Frame = onPress ? Tappable : View;
  const { qty, unitPrice } = item;
  const value = !end && unitPrice && (
    <Text bold align="end" style={{ flexGrow: 1 }}>
      {formatAed(lineValue(item))}
    </Text>
  );
  return (
    <Row>
      <Frame onPress={onPress} style={{ flex: 1 }}>
        <Row align="flex-start">
          <Picture id={item.imageId} size={56} thumb />
          <Stack grow gap={2}>
            <Text>{isolate(localised(item, 'title'))}</Text>
            <Row wrap justify="space-between" style={{ rowGap: 0 }}>
              {Boolean(qty) && (
                <Text variant="caption" color="quiet" style={{ flexShrink: 1 }}>
                  {t(unitPrice && qty > 1 ? 'checkout.line.priced' : 'checkout.line.qty', {
                    qty,
                    unitPrice,
                  })}
                </Text>
              )}
              {value}
            </Row>
            {children}
          </Stack>
        </Row>
      </Frame>
      {end}
    </Row>
  );
}
