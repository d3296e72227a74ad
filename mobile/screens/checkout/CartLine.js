import { useTranslation } from 'react-i18next';
import { lineValue } from '../../../rules/money.js';
import { MAX_QTY, canBeBought } from '../../../rules/pricing.js';
import { useOnline } from '../../api/connection';
import {
  Button,
  Card,
  Notice,
  Picture,
  Pill,
  RoundButton,
  Row,
  Stack,
  Stepper,
  Tappable,
  Text,
} from '../../components';
import { openScreen } from '../../navigation/open';
import { space, useLargeText } from '../../theme';
import { formatAed, formatMultiplier, isolate, localised } from '../../utils/format';

export function CartLine({ line, onQty }) {
  const { t } = useTranslation();
  const online = useOnline();
  const titleLines = useLargeText() ? 4 : 2;
  const { productId, qty, stock, unitPrice, campaignMultiplier } = line;
  const isShort = !canBeBought(line);
  const title = localised(line, 'title');
  return (
    <Card padding={space.gap} gap={space.sm}>
      <Tappable onPress={() => openScreen('Product', { id: productId })}>
        <Row align="flex-start">
          <Picture id={line.imageId} size={68} thumb />
          <Stack grow gap={2}>
            <Text numberOfLines={titleLines}>{isolate(title)}</Text>
            {qty > 1 && (
              <Text variant="caption" color="quiet">
                {t('checkout.cart.each', { unitPrice })}
              </Text>
            )}
            {campaignMultiplier > 1 && (
              <Pill
                tone="campaign"
                icon="flash"
                label={`${formatMultiplier(campaignMultiplier)} ${isolate(localised(line, 'campaignName'))}`}
              />
            )}
          </Stack>
        </Row>
      </Tappable>
      {isShort && (
        <Notice
          tone="bad"
          text={t(stock === 0 ? 'checkout.cart.soldOut' : 'checkout.cart.short', { stock })}
        >
          {stock > 0 && (
            <Button
              small
              kind="light"
              title={t('checkout.short.keep', { stock })}
              disabled={!online}
              onPress={() => onQty(stock)}
              style={{ alignSelf: 'flex-start' }}
            />
          )}
        </Notice>
      )}
      <Row wrap gap={space.sm}>
        <Stepper
          label={title}
          value={qty}
          removes
          max={Math.min(MAX_QTY, stock)}
          disabled={!online}
          onChange={onQty}
        />
        {qty > 1 && (
          <RoundButton
            icon="trash-outline"
            label={t('checkout.cart.remove')}
            disabled={!online}
            onPress={() => onQty(0)}
            style={{ boxShadow: 'none' }}
          />
        )}
        <Text
          variant="large"
          bold
          align="end"
          color={isShort ? 'quiet' : 'text'}
          style={[{ flexGrow: 1 }, isShort && { textDecorationLine: 'line-through' }]}
        >
          {formatAed(lineValue(line))}
        </Text>
      </Row>
    </Card>
  );
}
