import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenTo } from '../../../rules/campaigns.js';
import { STARTING_TIER } from '../../../rules/tiers.js';
import { useCart } from '../../api/cart';
import { childrenOf, useCategories, useProducts } from '../../api/catalogue';
import { useLatestMessages } from '../../api/inbox';
import { useShownTier } from '../../api/rewards';
import { useShop } from '../../api/session';
import { useTerms } from '../../api/terms';
import {
  EmptyState,
  Notice,
  QueryState,
  RoundButton,
  Screen,
  SectionTitle,
} from '../../components';
import { CampaignCard } from '../../components/rewards/CampaignCard';
import { nextTurn } from '../../components/rewards/campaignTimes';
import { SuspensionNotice } from '../../components/rewards/SuspensionNotice';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { useSignedIn } from '../../stores/session';
import { CategoryGrid } from './CategoryGrid';
import { Grid } from './Grid';
import { BuyAgainShelf } from './home/BuyAgainShelf';
import { GuestOffer } from './home/GuestOffer';
import { Shelf } from './home/Shelf';
import { TierSummary } from './home/TierSummary';
import { useProductCards } from './ProductCard';
import { SearchLink } from './SearchBox';

const COLUMNS = 2;

export default function HomeScreen() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const categories = useCategories();
  const featured = useProducts({ featured: true });
  // A shop that features nothing shows its newest products.
  const noneFeatured = featured.data?.length === 0;
  const newest = useProducts({ sort: 'newest' }, { enabled: noneFeatured });
  return (
    <Screen
      gradient
      refreshable
      heading={<SearchLink />}
      actions={signedIn && <InboxBell />}
      hero={signedIn ? <TierSummary /> : <GuestOffer />}
    >
      <SuspensionNotice />
      {signedIn && <WelcomeOffer />}
      <RunningCampaigns />
      {signedIn && <BuyAgainShelf />}
      <QueryState query={[categories, noneFeatured ? newest : featured]}>
        {(all, products) => (
          <>
            <SectionTitle
              title={t('shop.home.categories')}
              link={t('common.seeAll')}
              onPress={() => openScreen('Categories')}
            />
            <CategoryGrid categories={childrenOf(all)} rows={2} />
            <SectionTitle
              title={t(noneFeatured ? 'shop.home.newest' : 'shop.home.featured')}
              link={t('shop.allProducts')}
              onPress={() => openScreen('Products')}
            />
            {products.length > 0 ? (
              <Products products={products} />
            ) : (
              <EmptyState
                icon="storefront-outline"
                title={t('shop.home.empty')}
                text={t('shop.home.emptyText')}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** A phone shows only the first row, so the first frame does not wait for the others. */
function Products({ products }) {
  const shown = useDeferredValue(products.length, COLUMNS);
  return <Grid items={products.slice(0, shown)} columns={COLUMNS} renderItem={useProductCards()} />;
}

function InboxBell() {
  const { t } = useTranslation();
  const unread = useLatestMessages().data?.unread;
  return (
    <RoundButton
      glass
      icon="notifications-outline"
      count={unread}
      label={t('shop.home.inbox')}
      onPress={() => openScreen('Inbox')}
    />
  );
}

/** For a launch Guard. A Scout has the offer as her next step. */
function WelcomeOffer() {
  const { t } = useTranslation();
  const tier = useShownTier() ?? STARTING_TIER;
  const discount = useTerms()?.welcomeDiscount;
  // The tab bar keeps the cart current.
  const isUnused = useCart({ refetchOnMount: false }).data?.firstOrder;
  if (tier === STARTING_TIER || !isUnused || !discount?.percent) return null;
  return <Notice icon="gift" text={t('rewards.guest.discount', { ...discount })} />;
}

/** The campaigns that have begun for this tier, between their daily hours too. */
function RunningCampaigns() {
  const now = useNow();
  const tier = useShownTier();
  const running = (useShop().data?.campaigns ?? []).filter(
    (one) => new Date(one.startsAt) <= now && nextTurn(one, now) && isOpenTo(one, tier),
  );
  if (running.length === 0) return null;
  if (running.length === 1) return <CampaignCard campaign={running[0]} />;
  return (
    <Shelf>
      {running.map((campaign) => (
        <CampaignCard
          key={campaign.id}
          campaign={campaign}
          style={{ width: 300, justifyContent: 'center' }}
        />
      ))}
    </Shelf>
  );
}
