import { useTranslation } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { Button, Row, Stack, Text } from '../../components';
import { formatAed, formatPoints } from '../../utils/format';

/** The total and its points beside the button that goes on, which needs a connection. */
export function TotalBar({ cart, disabled, ...button }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      {!online && (
        <Text variant="caption" color="quiet" align="center">
          {t('checkout.offline')}
        </Text>
      )}
      <Row wrap>
        <Stack gap={0}>
          <Text variant="large" bold>
            {formatAed(cart.total)}
          </Text>
          <Text variant="caption" bold color="points">
            {formatPoints(cart.points, { signed: true })}
          </Text>
        </Stack>
        <Button disabled={disabled || !online} style={{ flexGrow: 1 }} {...button} />
      </Row>
    </>
  );
}
