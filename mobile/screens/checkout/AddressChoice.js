import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionTitle, Stack } from '../../components';
import { AddressLines } from '../../components/AddressLines';
import { RadioCard } from '../../components/RadioCard';
import { openScreen } from '../../navigation/open';
import { choose } from '../../stores/cart';
import { space } from '../../theme';

export const addAddressForOrder = () => openScreen('Address', { forOrder: 'yes' });

export function AddressChoice({ addresses, chosen }) {
  const { t } = useTranslation();
  const hasAny = addresses.length > 0;
  return (
    <>
      <SectionTitle
        title={t('checkout.deliverTo')}
        link={hasAny && t('addresses.add')}
        onPress={addAddressForOrder}
      />
      {hasAny ? (
        <Stack role="radiogroup" aria-label={t('checkout.deliverTo')} gap={space.sm}>
          {addresses.map((address) => (
            <RadioCard
              key={address.id}
              selected={address === chosen}
              onPress={() => choose({ addressId: address.id })}
            >
              <AddressLines address={address} />
            </RadioCard>
          ))}
        </Stack>
      ) : (
        <Card padding={space.gap}>
          <ListRow
            icon="location-outline"
            title={t('checkout.needsAddress')}
            detail={t('addresses.emptyText')}
            onPress={addAddressForOrder}
          />
        </Card>
      )}
    </>
  );
}
