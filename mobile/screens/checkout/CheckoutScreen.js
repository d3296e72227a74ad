import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { orderForm } from '../../../rules/forms/orders.js';
import { BONUS_POINTS } from '../../../rules/points.js';
import { isPositive } from '../../../rules/money.js';
import { useAddresses } from '../../api/addresses';
import { useCart, useCartWithCredit } from '../../api/cart';
import { useOnline } from '../../api/connection';
import { useMe, useShop } from '../../api/session';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryState,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import { TextField, useForm } from '../../components/forms';
import { OrderLine } from '../../components/OrderLine';
import { PriceBreakdown } from '../../components/PriceBreakdown';
import { EarnPreview } from '../../components/rewards/EarnPreview';
import { openScreen } from '../../navigation/open';
import { choose, useCartChoices } from '../../stores/cart';
import { isolate, localised } from '../../utils/format';
import { AddressChoice, addAddressForOrder } from './AddressChoice';
import { CardSheet } from './CardSheet';
import { EmptyCart } from './EmptyCart';
import { paymentChoices } from './payment';
import { PayMethods } from './PayMethods';
import { TotalBar } from './TotalBar';
import { holdFor, usePlacing } from './usePlacing';
import { WalletSwitch } from './WalletSwitch';

const noteForm = orderForm.pick({ note: true });

export default function CheckoutScreen({ navigation }) {
  const { t } = useTranslation();
  const queries = [useCart(), useCartWithCredit(), useAddresses(), useShop(), useMe()];
  const [plain, withCredit, addresses, shop, me] = queries.map(({ data }) => data);
  // Back from the order is Home: the checkout and the cart behind it are done with.
  const placing = usePlacing(({ id }) =>
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Order', params: { id } }] }),
  );

  if (placing.unanswered) return <Unanswered placing={placing} />;
  if (queries.every(({ data }) => data) && plain.items.length > 0 && me.phoneVerified) {
    return <OrderForm {...{ plain, withCredit, addresses, shop, placing }} />;
  }
  return (
    <Screen title={t('checkout.title')}>
      <Refusal error={placing.refusal} />
      <QueryState query={queries}>
        {() =>
          plain.items.length === 0 ? (
            <EmptyCart />
          ) : (
            <EmptyState
              icon="call-outline"
              title={t('checkout.phone.title')}
              text={t('checkout.phone.text', { points: BONUS_POINTS.phone })}
              action={t('checkout.phone.action')}
              onPress={() => openScreen('VerifyPhone')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function OrderForm({ plain, withCredit, addresses, shop, placing }) {
  const { t } = useTranslation();
  const choices = useCartChoices();
  const [initialValues] = useState({ note: choices.note });
  const { methods, chosen, cart } = paymentChoices({
    plain,
    withCredit,
    useWallet: choices.useWallet,
    takesCards: shop.cardPayments,
    preferred: choices.payMethod,
  });
  const address =
    addresses.find(({ id }) => id === choices.addressId) ??
    addresses.find(({ isDefault }) => isDefault);
  const hold = holdFor(choices.hold, cart.total);

  const form = useForm({
    schema: noteForm,
    initialValues,
    // The note waits among the choices for the shopper's return.
    guard: false,
    onSubmit: ({ note }) =>
      placing.place({
        addressId: address.id,
        payMethod: chosen.method,
        useWallet: chosen.usesCredit,
        expectedTotal: cart.total,
        expectedPoints: cart.points,
        note,
      }),
  });

  function typeNote(note) {
    form.set('note', note);
    choose({ note });
  }

  const next = address
    ? {
        title: t(chosen?.method === 'card' && !hold ? 'checkout.toCard' : 'checkout.place'),
        disabled: !chosen,
        onPress: form.submit,
      }
    : { title: t('addresses.add'), onPress: addAddressForOrder };

  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <>
          <Refusal error={placing.refusal} />
          <ErrorNotice error={form.incomplete && 'fields_to_fix'} />
          <TotalBar cart={cart} busy={placing.busy} {...next} />
        </>
      }
    >
      <AddressChoice addresses={addresses} chosen={address} />
      <PayMethods {...{ methods, chosen, hold }} onChange={(payMethod) => choose({ payMethod })} />
      {isPositive(cart.walletBalanceAed) && (choices.useWallet || chosen?.method !== 'wallet') && (
        <WalletSwitch balanceAed={cart.walletBalanceAed} />
      )}
      <TextField
        form={form}
        name="note"
        optional
        label={t('checkout.note')}
        placeholder={t('checkout.notePlaceholder')}
        onChangeText={typeNote}
      />
      <SectionTitle title={t('checkout.summary')} />
      <Card>
        {cart.items.map((item) => (
          <OrderLine key={item.productId} item={item} />
        ))}
        <Divider />
        <PriceBreakdown figures={cart} />
      </Card>
      <EarnPreview cart={cart} />
      <CardSheet
        total={placing.awaitingCard?.expectedTotal}
        testCards={shop.demo?.cards}
        onPay={placing.payByCard}
        onClose={placing.closeCard}
      />
    </Screen>
  );
}

/** Why the order was not placed. A shortage names what it removed. */
function Refusal({ error }) {
  return (
    <ErrorNotice error={error}>
      {error?.values.items?.map((item) => (
        <Text key={item.productId} bold numberOfLines={1}>
          {isolate(localised(item, 'title'))}
        </Text>
      ))}
    </ErrorNotice>
  );
}

/** The cart may be empty by now, so this shows nothing of it. */
function Unanswered({ placing }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <Button
          title={t('checkout.unanswered.action')}
          busy={placing.busy}
          disabled={!online}
          onPress={placing.askAgain}
        />
      }
    >
      <Notice
        role="alert"
        icon="hourglass-outline"
        title={t('checkout.unanswered.title')}
        text={t('checkout.unanswered.text')}
      />
    </Screen>
  );
}
