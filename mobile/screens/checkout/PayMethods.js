import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../rules/money.js';
import { Icon, SectionTitle, Stack, Text } from '../../components';
import { RadioCard } from '../../components/RadioCard';
import { errorText } from '../../i18n/errorText';
import { space } from '../../theme';
import { PAY_ICONS } from './payment';

export function PayMethods({ methods, chosen, hold, onChange }) {
  const { t } = useTranslation();

  function detailOf({ method, obstacle, cart }) {
    const amount = cart.walletBalanceAed;
    if (obstacle === 'wallet_too_low')
      return t(isPositive(amount) ? 'checkout.walletShort' : 'checkout.wallet.none', { amount });
    if (method === 'wallet' && cart.usePoints) return t('checkout.methodDetails.points');
    if (obstacle) return errorText(obstacle);
    if (method === 'card' && hold) return t('checkout.card.held', { last4: hold.last4 });
    return t(`checkout.methodDetails.${method}`, { amount });
  }

  return (
    <>
      <SectionTitle title={t('checkout.payWith')} />
      <Stack role="radiogroup" aria-label={t('checkout.payWith')} gap={space.sm}>
        {methods.map((option) => (
          <RadioCard
            key={option.method}
            selected={option === chosen}
            disabled={Boolean(option.obstacle)}
            onPress={() => onChange(option.method)}
            end={
              <Icon
                name={PAY_ICONS[option.method]}
                size={24}
                color={option.obstacle ? 'fieldLine' : 'link'}
              />
            }
          >
            <Text bold color={option.obstacle ? 'quiet' : 'text'}>
              {t(`checkout.methods.${option.method}`)}
            </Text>
            <Text variant="caption" color="quiet">
              {detailOf(option)}
            </Text>
          </RadioCard>
        ))}
      </Stack>
    </>
  );
}
