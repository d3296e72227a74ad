import { useTranslation } from 'react-i18next';
import { useAddresses, useDeleteAddress, useMakeDefault } from '../../../api/addresses';
import { useOnline } from '../../../api/connection';
import {
  Beside,
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  IconTile,
  Pill,
  QueryState,
  Row,
  Screen,
  confirm,
} from '../../../components';
import { AddressLines } from '../../../components/AddressLines';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';

export default function AddressesScreen() {
  const { t } = useTranslation();
  const addresses = useAddresses();
  return (
    <Screen
      refreshable
      title={t('addresses.title')}
      footer={
        <Button icon="add" title={t('addresses.add')} onPress={() => openScreen('Address')} />
      }
    >
      <QueryState query={addresses}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="location-outline"
              title={t('addresses.empty')}
              text={t('addresses.emptyText')}
            />
          ) : (
            list.map((address) => <AddressCard key={address.id} address={address} />)
          )
        }
      </QueryState>
    </Screen>
  );
}

function AddressCard({ address }) {
  const { t } = useTranslation();
  const online = useOnline();
  const makeDefault = useMakeDefault();
  const remove = useDeleteAddress();
  const { id, isDefault } = address;

  async function askToDelete() {
    const agreed = await confirm({
      icon: 'trash-outline',
      title: t('addresses.delete.title'),
      text: t('addresses.delete.text'),
      action: t('common.delete'),
      danger: true,
    });
    if (agreed) remove.mutate(id);
  }

  return (
    <Card gap={space.sm} padding={space.gap}>
      <Row align="flex-start">
        <IconTile name="location" />
        <Beside
          align="flex-start"
          end={isDefault && <Pill tone="brand" label={t('addresses.default')} />}
          style={{ flex: 1 }}
        >
          <AddressLines address={address} />
        </Beside>
      </Row>
      <ErrorNotice error={remove.error ?? makeDefault.error} />
      <Row wrap gap={0} justify="flex-end">
        {!isDefault && (
          <Button
            small
            commits={id}
            kind="plain"
            title={t('addresses.makeDefault')}
            busy={makeDefault.isPending}
            disabled={!online}
            onPress={() => makeDefault.mutate(id)}
          />
        )}
        <Button
          small
          kind="plain"
          title={t('common.delete')}
          busy={remove.isPending}
          disabled={!online}
          onPress={askToDelete}
        />
        <Button
          small
          kind="secondary"
          title={t('common.edit')}
          onPress={() => openScreen('Address', { id })}
        />
      </Row>
    </Card>
  );
}
