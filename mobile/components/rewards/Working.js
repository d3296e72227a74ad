import { useTranslation } from 'react-i18next';
import { Decimal, isPositive } from '../../../rules/money.js';
import { space } from '../../theme';
import { formatAed, formatPoints, localised, ltr } from '../../utils/format';
import { Divider, Stack } from '../layout';
import { creditLabel } from '../PriceBreakdown';
import { FigureRow } from '../rows';
import { Text } from '../Text';
import { exactFigure } from './arithmetic';

const times = (factor) => ltr(`×\u00A0${factor}`);

const figure = (amount) => exactFigure(new Decimal(amount), 2);

const LEFT_OUT = ['welcomeDiscount', 'walletUsed', 'deliveryFee'];

/** What an order or a cart holds that earns nothing, as a sentence, or nothing. */
export function leftOutText(t, order) {
  const nameOf = (part) => (part === 'walletUsed' ? creditLabel(order) : part);
  const parts = LEFT_OUT.filter((part) => isPositive(order[part])).map((part) =>
    t(`rewards.working.leftOut.${nameOf(part)}`, { amount: order[part] }),
  );
  return (
    parts.length > 0 &&
    t('rewards.working.leftOut.list', { parts: parts.join(t('rewards.working.leftOut.or')) })
  );
}

/** The arithmetic of `workingOf`, in rows whose figures give the result exactly as shown. */
export function Working({ working, order }) {
  const { t } = useTranslation();
  const { plain, groups, exact, points } = working;
  const leftOut = leftOutText(t, order);
  return (
    <Stack gap={space.sm}>
      {plain ? (
        <NotedRow
          label={t('rewards.working.paid')}
          note={leftOut}
          value={formatAed(working.base)}
        />
      ) : (
        <GoodsRows working={working} leftOut={leftOut} />
      )}
      <FigureRow
        label={t('rewards.working.tier', { tier: order.tier })}
        value={times(working.tierMultiplier)}
      />
      {plain && groups[0].campaignMultiplier > 1 && (
        <FigureRow
          label={localised(groups[0], 'campaignName')}
          value={times(groups[0].campaignMultiplier)}
          color="campaign"
        />
      )}
      <Divider />
      {!exact.isInteger() && (
        <FigureRow label={t('rewards.working.result')} value={ltr(exactFigure(exact))} />
      )}
      <FigureRow
        strong
        label={t(exact.isInteger() ? 'rewards.working.result' : 'rewards.working.roundedDown')}
        value={formatPoints(points)}
        color="points"
      />
    </Stack>
  );
}

function NotedRow({ note, ...row }) {
  return (
    <Stack gap={0}>
      <FigureRow {...row} />
      {Boolean(note) && (
        <Text variant="caption" color="quiet">
          {note}
        </Text>
      )}
    </Stack>
  );
}

function GoodsRows({ working, leftOut }) {
  const { t } = useTranslation();
  const { groups, whole, base, subtotal } = working;
  return (
    <>
      {groups.map((group, index) => {
        const boosted = group.campaignMultiplier > 1;
        return (
          <FigureRow
            key={index}
            label={
              boosted
                ? t('rewards.working.goodsIn', { campaign: localised(group, 'campaignName') })
                : t(whole ? 'rewards.working.otherGoods' : 'rewards.working.keptGoods')
            }
            detail={boosted && `${formatAed(group.value)} × ${group.campaignMultiplier}`}
            value={ltr(`${index > 0 ? '+\u00A0' : ''}${figure(group.weighted)}`)}
            color={boosted ? 'campaign' : undefined}
          />
        );
      })}
      {groups.length > 1 && (
        <FigureRow label={t('rewards.working.together')} value={figure(working.weighted)} />
      )}
      {!working.paidInFull && (
        <NotedRow
          label={t('rewards.working.share')}
          value={times(`${figure(base)} ÷\u00A0${figure(subtotal)}`)}
          note={`${t('rewards.working.shareText', { paid: base, subtotal })} ${leftOut}`}
        />
      )}
    </>
  );
}
