import { useTranslation } from 'react-i18next';
import { STARTING_TIER, tierAfter } from '../../../../rules/tiers.js';
import { useOutlook, useStanding, useWayUp } from '../../../api/rewards';
import { useShop } from '../../../api/session';
import { Card, EmptyState, Notice, QueryState, Screen } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { NextTierComparison } from './NextTierComparison';
import { WayTrack } from './WayTrack';

export default function WayUpScreen() {
  const { t } = useTranslation();
  const goal = tierAfter(STARTING_TIER);
  return (
    <Screen refreshable title={t('rewards.way.title', { tier: goal })}>
      <QueryState query={[useStanding(), useWayUp(), useOutlook(), useShop()]}>
        {(standing, { steps, pace }, { comparison }, { terms }) =>
          standing.tier === STARTING_TIER && steps.length > 0 ? (
            <>
              {pace && (
                <Notice
                  icon="calendar-outline"
                  title={t('rewards.way.pace.short', { ...pace, tier: goal })}
                  text={t('rewards.way.pace.text', { count: pace.ordersLeft })}
                />
              )}
              <Card>
                <WayTrack whole steps={steps} />
              </Card>
              <NextTierComparison {...{ standing, comparison, terms }} />
            </>
          ) : (
            <EmptyState
              icon="shield-checkmark"
              title={t('rewards.rise.title', { tier: standing.tier })}
              action={t('rewards.comparison.link')}
              onPress={() => openScreen('Tiers')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
