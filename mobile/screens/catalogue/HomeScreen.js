import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { WELCOME_DISCOUNT } from '../../../rules/pricing.js';
import { isWithin } from '../../../rules/time.js';
import { useUnreadCount } from '../../api/account';
import { useCart } from '../../api/cart';
import { childrenOf, useCategories, useProducts } from '../../api/catalogue';
import { useShop } from '../../api/session';
import {
  EmptyState,
  Notice,
  QueryState,
  RoundButton,
  Screen,
  SectionTitle,
} from '../../components';
import { CampaignCard } from '../../components/rewards/CampaignCard';
import { TierSummary } from '../../components/rewards/TierSummary';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { space } from '../../theme';
import { formatPercent } from '../../utils/format';
import { CategoryGrid } from './CategoryGrid';
import { Grid } from './Grid';
import { useProductCards } from './ProductCard';
import { SearchLink } from './SearchBox';

const COLUMNS = 2;

export default function HomeScreen() {
  const { t } = useTranslation();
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
      actions={<InboxBell />}
      hero={<TierSummary />}
    >
      <WelcomeOffer />
      <RunningCampaigns />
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
  const unread = useUnreadCount();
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

function WelcomeOffer() {
  const { t } = useTranslation();
  // The tab bar keeps the cart current.
  if (!useCart({ refetchOnMount: false }).data?.firstOrder) return null;
  const { percent, capAed: cap } = WELCOME_DISCOUNT;
  return (
    <Notice icon="gift" text={t('shop.home.welcome', { percent: formatPercent(percent), cap })} />
  );
}

function RunningCampaigns() {
  const now = useNow();
  const campaigns = useShop().data?.campaigns ?? [];
  const running = campaigns.filter(({ startsAt, endsAt }) => isWithin(now, startsAt, endsAt));
  if (running.length === 0) return null;
  if (running.length === 1) return <CampaignCard campaign={running[0]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.campaigns}
    >
      {running.map((campaign) => (
        <CampaignCard key={campaign.id} campaign={campaign} style={styles.campaign} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.page },
  campaigns: { gap: space.gap, paddingHorizontal: space.page },
  campaign: { width: 300 },
});
