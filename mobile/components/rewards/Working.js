import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../rules/money.js';
import { space } from '../../theme';
import { formatAed, formatPoints, localised, ltr } from '../../utils/format';
import { Divider, Stack } from '../layout';
import { FigureRow } from '../rows';
import { exactFigure } from './arithmetic';

const times = (factor) => `×\u00A0${factor}`;

const LEFT_OUT = ['welcomeDiscount', 'walletUsed', 'deliveryFee'];

/** What an order or a cart holds that earns nothing, as a sentence, or nothing. */
export function leftOutText(t, order) {
  const parts = LEFT_OUT.filter((part) => isPositive(order[part])).map((part) =>
    t(`rewards.working.leftOut.${part}`, { amount: order[part] }),
  );
  return (
    parts.length > 0 && t('rewards.working.leftOut.list', { parts: parts.join(t('rewards.comma')) })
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
        <FigureRow
          label={t('rewards.working.paid')}
          detail={leftOut}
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
        <FigureRow label={t('rewards.working.exact')} value={ltr(exactFigure(exact))} />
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
            detail={boosted && `${formatAed(group.value)} ${times(group.campaignMultiplier)}`}
            value={`${index > 0 ? '+\u00A0' : ''}${exactFigure(group.weighted, 2)}`}
            color={boosted ? 'campaign' : undefined}
          />
        );
      })}
      {groups.length > 1 && (
        <FigureRow label={t('rewards.working.together')} value={exactFigure(working.weighted, 2)} />
      )}
      {!working.paidInFull && (
        <>
          <FigureRow
            label={t('rewards.working.paid')}
            detail={leftOut}
            value={times(formatAed(base))}
          />
          <FigureRow
            label={t('rewards.working.listValue')}
            value={`÷\u00A0${formatAed(subtotal)}`}
          />
        </>
      )}
    </>
  );
}
