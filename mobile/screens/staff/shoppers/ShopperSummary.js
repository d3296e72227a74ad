import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, ListRow, Notice, Row, Stack, TierBadge } from '../../../components';
import { space } from '../../../theme';
import {
  formatAed,
  formatDate,
  formatNumber,
  formatPoints,
  isolate,
  localised,
  ltr,
} from '../../../utils/format';
import { movePhoneDecision } from '../../account/sign-in/movePhoneDecision';
import { DecisionButton, decisionButtons } from '../queue/decisions';
import { person } from '../queue/people';
import { Friends } from './Friends';
import {
  cashOnDecision,
  grantDecision,
  restoreDecision,
  suspendDecision,
} from './shopperDecisions';

function Restrictions({ shopper: { suspension, cash }, url }) {
  const { t } = useTranslation();
  return (
    <>
      {suspension && (
        <Notice
          tone="neutral"
          icon="pause-circle"
          title={t('staff.suspension.since', suspension)}
          text={isolate(localised(suspension, 'reason'))}
        >
          <DecisionButton decision={restoreDecision(t, url)} />
        </Notice>
      )}
      {!cash.allowed && (
        <Notice icon="cash" title={t('staff.cash.off')} text={t('staff.cash.offText', cash)}>
          <DecisionButton decision={cashOnDecision(t, url)} />
        </Notice>
      )}
    </>
  );
}

/** Who the shopper is and where they stand, with what staff can do about the account. */
export function ShopperSummary({ shopper, standing, url, onOpenShopper }) {
  const { t } = useTranslation();
  const [showsFriends, setShowsFriends] = useState(false);
  const { tier, nextTier, pointsToNextTier: points } = standing;
  const decisions = [
    grantDecision(t, url),
    shopper.phone && shopper.role !== 'staff' && movePhoneDecision(t, url),
    !shopper.suspension && suspendDecision(t, url),
  ].filter(Boolean);
  return (
    <Stack>
      {!shopper.closed && <Restrictions {...{ shopper, url }} />}
      <Card gap={space.sm}>
        <ListRow
          start={<TierBadge tier={tier} />}
          title={t(`common.tiers.${tier}`)}
          detail={
            nextTier && t('staff.shoppers.toNext', { points, tier: t(`common.tiers.${nextTier}`) })
          }
        />
        {['clearedPoints', 'pendingPoints', 'lifetimePoints'].map((balance) => (
          <FigureRow
            key={balance}
            label={t(`staff.balances.${balance}`)}
            value={formatPoints(standing[balance])}
            color={standing[balance] < 0 ? 'bad' : 'points'}
          />
        ))}
        <FigureRow label={t('staff.balances.wallet')} value={formatAed(shopper.balanceAed)} />
        {Boolean(shopper.name) && (
          <FigureRow label={t('staff.contact')} value={person(t, shopper).detail} />
        )}
        <FigureRow label={t('staff.shoppers.code')} value={ltr(shopper.referralCode ?? '–')} />
        <FigureRow label={t('staff.shoppers.joined')} value={formatDate(shopper.createdAt)} />
        {shopper.referredBy && (
          <ListRow
            icon="person-add-outline"
            title={t('staff.shoppers.referrer')}
            onPress={() => onOpenShopper(shopper.referredBy)}
          />
        )}
        {shopper.friends > 0 && (
          <ListRow
            icon="people-outline"
            title={t('staff.counted', {
              name: t('staff.shoppers.friends'),
              waiting: formatNumber(shopper.friends),
            })}
            onPress={() => setShowsFriends(true)}
          />
        )}
        {!shopper.closed && (
          <Row wrap gap={space.sm}>
            {decisionButtons(decisions, { style: { flexGrow: 1 } })}
          </Row>
        )}
      </Card>
      {showsFriends && (
        <Friends shopperUrl={url} onOpen={onOpenShopper} onClose={() => setShowsFriends(false)} />
      )}
    </Stack>
  );
}
