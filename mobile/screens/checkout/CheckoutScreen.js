import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { orderForm } from '../../../rules/forms/checkout.js';
import { canBeBought } from '../../../rules/pricing.js';
import { useAddresses } from '../../api/addresses';
import { useCart } from '../../api/cart';
import { useMe, useShop } from '../../api/session';
import {
  Card,
  Divider,
  EmptyState,
  ErrorNotice,
  Loading,
  Notice,
  QueryState,
  Screen,
  SectionTitle,
} from '../../components';
import { TextField, useForm } from '../../components/forms';
import { OrderLine } from '../../components/OrderLine';
import { PriceBreakdown } from '../../components/PriceBreakdown';
import { EarnPreview } from '../../components/rewards/EarnPreview';
import { openScreen } from '../../navigation/open';
import { choose, useCartChoices } from '../../stores/cart';
import { useHasOpenWrite } from '../../stores/writes';
import { AddressChoice, addAddressForOrder } from './AddressChoice';
import { BankChallenge } from './BankChallenge';
import { CardSheet } from './CardSheet';
import { MilestoneNotice, SuspensionNotice } from './CartNotices';
import { CreditSwitches } from './CreditSwitches';
import { EmptyCart } from './EmptyCart';
import { paymentChoices } from './payment';
import { PayMethods } from './PayMethods';
import { Refusal, ShortLine } from './Shortage';
import { TotalBar } from './TotalBar';
import { holdFor, usePaying } from './usePaying';

const noteForm = orderForm.pick({ note: true });

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const queries = [useCart(), useAddresses(), useShop(), useMe()];
  const [cart, addresses, shop, me] = queries.map(({ data }) => data);
  const paying = usePaying();
  const title = t('checkout.title');

  if (paying.challenge) return <BankChallenge title={title} paying={paying} />;
  if (queries.every(({ data }) => data) && cart.items.length > 0 && me.phoneVerified)
    return <OrderForm plainCart={cart} {...{ addresses, shop, paying }} />;
  return (
    <Screen title={title}>
      <Refusal error={paying.refusal} cart={cart} />
      <QueryState query={queries}>
        {() => {
          if (paying.busy) return <Loading />;
          return cart.items.length === 0 ? <EmptyCart /> : <PhoneNeeded terms={shop.terms} />;
        }}
      </QueryState>
    </Screen>
  );
}

function PhoneNeeded({ terms: { bonuses } }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="call-outline"
      title={t('checkout.phone.title')}
      text={t(bonuses.phone > 0 ? 'checkout.phone.text' : 'checkout.phone.plain', {
        points: bonuses.phone,
      })}
      action={t('checkout.phone.action')}
      onPress={() => openScreen('VerifyPhone')}
    />
  );
}

function OrderForm({ plainCart, addresses, shop, paying }) {
  const { t } = useTranslation();
  const choices = useCartChoices();
  const [initialValues] = useState({ note: choices.note });
  const { methods, chosen, cart } = paymentChoices(plainCart, choices, shop.cardPayments);
  const isUnsettled = useHasOpenWrite('/orders');
  const address =
    addresses.find(({ id }) => id === choices.addressId) ??
    addresses.find(({ isDefault }) => isDefault);
  const hold = holdFor(choices.hold, cart.total);
  const goods = cart.items.filter(canBeBought);
  const short = cart.items.filter((line) => !canBeBought(line));
  const agreed = {
    addressId: address?.id,
    payMethod: chosen?.method,
    useWallet: cart.useWallet,
    usePoints: cart.usePoints,
    expectedTotal: cart.total,
    expectedPoints: cart.points,
    quoteId: cart.quoteId,
  };

  const form = useForm({
    schema: noteForm,
    initialValues,
    // The note waits among the choices for the shopper's return.
    guard: false,
    onSubmit: ({ note }) =>
      paying.start({
        request: { url: '/orders', data: { ...agreed, note } },
        amountAed: cart.total,
        byCard: agreed.payMethod === 'card',
      }),
  });

  function typeNote(note) {
    form.set('note', note);
    choose({ note });
  }

  const next = address
    ? {
        title: t(chosen?.method === 'card' && !hold ? 'checkout.toCard' : 'checkout.place'),
        commits: agreed,
        disabled: !chosen || goods.length === 0 || isUnsettled || Boolean(cart.suspension),
        onPress: form.submit,
      }
    : { title: t('addresses.add'), onPress: addAddressForOrder };

  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <>
          <Refusal error={paying.refusal} cart={cart} />
          <ErrorNotice error={form.incomplete && 'fields_to_fix'} />
          <TotalBar cart={cart} busy={paying.busy} {...next} />
        </>
      }
    >
      <SuspensionNotice cart={cart} />
      {short.length > 0 && (
        <Notice tone="bad" title={t('checkout.short.leftOut')}>
          {short.map((line) => (
            <ShortLine key={line.productId} line={line} />
          ))}
        </Notice>
      )}
      <AddressChoice addresses={addresses} chosen={address} />
      <PayMethods {...{ methods, chosen, hold }} onChange={(payMethod) => choose({ payMethod })} />
      {(cart.withPoints || cart.withWallet) && (
        <CreditSwitches
          cart={cart}
          walletIsMethod={chosen?.method === 'wallet' && !choices.useWallet}
        />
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
        {goods.map((item) => (
          <OrderLine key={item.productId} item={item} />
        ))}
        <Divider />
        <PriceBreakdown figures={cart} />
      </Card>
      <MilestoneNotice cart={cart} />
      <EarnPreview cart={cart} />
      <CardSheet paying={paying} testCards={shop.demo?.cards} />
    </Screen>
  );
}
