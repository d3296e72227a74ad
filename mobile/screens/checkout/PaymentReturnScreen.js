import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '../../components';
import { navigationRef, openScreen } from '../../navigation/open';
import { challengeRestored, screenOf, useChallenge } from './challenge';

const waitingChallenge = async () => {
  await challengeRestored;
  return useChallenge.getState().challenge;
};

/** Where the bank's page returns to. It proves nothing, and only leads to the screen that asks. */
export default function PaymentReturnScreen({ navigation }) {
  const { t } = useTranslation();
  const [isIdle, setIdle] = useState(false);
  useEffect(() => {
    waitingChallenge().then((challenge) =>
      challenge ? navigation.popTo(...screenOf(challenge)) : setIdle(true),
    );
  }, [navigation]);

  return (
    <Screen title={t('checkout.challenge.payment')}>
      {isIdle ? (
        <EmptyState
          icon="card-outline"
          title={t('checkout.challenge.none')}
          text={t('checkout.challenge.noneText')}
          action={t('checkout.challenge.orders')}
          onPress={() => navigation.replace('Orders')}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

/** Reopens a challenge that the app was closed on, so that nobody takes an approval for an order. */
export function ChallengeOverlay() {
  useEffect(() => {
    waitingChallenge().then((challenge) => {
      if (challenge && navigationRef.getCurrentRoute()?.name !== 'PaymentReturn')
        openScreen(...screenOf(challenge));
    });
  }, []);
  return null;
}
