import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMIRATES } from '../../../../rules/choices.js';
import { addressForm } from '../../../../rules/forms/address.js';
import { useAddresses, useSaveAddress } from '../../../api/addresses';
import { useMe } from '../../../api/session';
import { ErrorNotice, QueryState, Screen, SwitchRow, confirm } from '../../../components';
import { SelectField, TextField, useForm } from '../../../components/forms';
import { FormScreen } from '../../../components/frames';
import { choose } from '../../../stores/cart';
import { DeferredPinField } from './DeferredPinField';

const BLANK = {
  emirate: '',
  area: '',
  street: '',
  building: '',
  recipient: '',
  lat: null,
  lng: null,
  isDefault: false,
};

/** With `forOrder`, the saved address becomes Checkout's choice. */
export default function AddressScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, forOrder } = route.params ?? {};
  const addresses = useAddresses();
  const me = useMe();
  const title = t(id ? 'addresses.edit' : 'addresses.new');
  const saved = addresses.data?.find((address) => address.id === id);

  if (!me.data || !addresses.data || (id && !saved)) {
    return (
      <Screen title={title}>
        <QueryState query={[addresses, me]}>{() => <ErrorNotice error="not_found" />}</QueryState>
      </Screen>
    );
  }

  function finish(address) {
    if (forOrder) choose({ addressId: address.id });
    navigation.goBack();
  }

  return (
    <AddressForm
      key={id}
      title={title}
      address={saved ?? { ...BLANK, phone: me.data.phone?.replace('+971', '0') ?? '' }}
      canBeMadeDefault={addresses.data.length > 0 && !saved?.isDefault}
      onSaved={finish}
    />
  );
}

function AddressForm({ title, address, canBeMadeDefault, onSaved }) {
  const { t } = useTranslation();
  const save = useSaveAddress(address.id);
  const { id, userId, ...fields } = address;
  const [pinDoubt, setPinDoubt] = useState(null);
  const form = useForm({
    schema: addressForm,
    initialValues: fields,
    editing: id && address,
    draft: id ? `/addresses/${id}` : '/addresses',
    onSubmit: async (clean) => onSaved(await save.mutateAsync(clean)),
  });

  async function submit() {
    const question = {
      title: t('addresses.map.ask'),
      text: pinDoubt,
      action: t('addresses.map.keep'),
    };
    const cancel = t('addresses.map.change');
    if (!pinDoubt || (await confirm({ ...question, cancel, icon: 'location-outline' })))
      form.submit();
  }

  const field = (name) => ({ form, name, label: t(`addresses.fields.${name}`) });
  return (
    <FormScreen title={title} form={{ ...form, submit }} action={t('addresses.save')}>
      <SelectField
        {...field('emirate')}
        options={EMIRATES.map((value) => ({ value, label: t(`addresses.emirates.${value}`) }))}
      />
      <DeferredPinField form={form} onDoubt={setPinDoubt} />
      <TextField {...field('area')} />
      <TextField {...field('street')} />
      <TextField {...field('building')} placeholder={t('addresses.fields.buildingPlaceholder')} />
      <TextField {...field('phone')} kind="phone" hint={t('addresses.fields.phoneHint')} />
      <TextField {...field('recipient')} optional autoComplete="name" />
      {canBeMadeDefault && (
        <SwitchRow
          title={t('addresses.useAsDefault')}
          value={form.values.isDefault}
          onChange={(on) => form.set('isDefault', on)}
        />
      )}
    </FormScreen>
  );
}
