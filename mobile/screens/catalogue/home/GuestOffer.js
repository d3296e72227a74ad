import { useTranslation } from 'react-i18next';
import { pointsToAed } from '../../../../rules/points.js';
import { tierFor } from '../../../../rules/standing.js';
import { STARTING_TIER } from '../../../../rules/tiers.js';
import { isLaunchOpen, welcomePoints } from '../../../../rules/welcome.js';
import { useShop } from '../../../api/session';
import { ListRow } from '../../../components';
import { HeroPanel } from '../../../components/rewards/HeroPanel';
import { openScreen } from '../../../navigation/open';
import { useNow } from '../../../stores/clock';
import { Headline } from './TierSummary';

/** What a guest would start with, leading to the tiers, over the way to join. */
export function GuestOffer() {
  const { t } = useTranslation();
  const shop = useShop().data;
  const now = useNow();
  const points = shop ? welcomePoints(shop.terms, { inLaunch: isLaunchOpen(shop, now) }) : 0;
  const tier = shop ? tierFor(shop.terms, points) : STARTING_TIER;
  const discount = shop?.terms.welcomeDiscount;
  const form = points > 0 ? 'gift' : 'plain';
  const values = { points, tier, amount: pointsToAed(points) };
  return (
    <HeroPanel
      onPress={() => openScreen('Tiers')}
      foot={
        <ListRow
          icon="gift"
          tone="campaign"
          title={t('rewards.guest.join')}
          detail={discount?.percent > 0 && t('rewards.guest.discount', { ...discount })}
          onPress={() => openScreen('SignIn')}
        />
      }
    >
      <Headline
        tier={tier}
        title={t(`rewards.guest.${form}.title`, values)}
        detail={t(`rewards.guest.${form}.detail`, values)}
      />
    </HeroPanel>
  );
}
