import { useTranslation } from 'react-i18next';
import { tierFor } from '../../../rules/standing.js';
import { outranks } from '../../../rules/tiers.js';
import { isLaunchOpen, welcomePoints } from '../../../rules/welcome.js';
import { useStanding, useTierChanges } from '../../api/rewards';
import { useShop } from '../../api/session';
import {
  Button,
  Card,
  ListRow,
  QueryState,
  Screen,
  SectionTitle,
  Text,
  TierBadge,
} from '../../components';
import { History } from '../../components/rewards/History';
import { openReceipt } from '../../components/rewards/open';
import { openScreen } from '../../navigation/open';
import { useNow } from '../../stores/clock';
import { useSignedIn } from '../../stores/session';
import { space } from '../../theme';
import { formatDate } from '../../utils/format';
import { HelpLink } from './terms/HowPointsWork';
import { TierTable } from './TierTable';

const NAMED_CAUSES = ['order', 'signup', 'referral', 'campaign', 'reversal'];
const RULES = { counts: 'trending-up', spending: 'shield-checkmark', returns: 'arrow-undo' };

export default function TiersScreen() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const queries = [useShop(), useStanding()];
  const changes = useTierChanges();
  return (
    <Screen
      refreshable
      title={t('rewards.tiers.title')}
      footer={
        !signedIn && <Button title={t('rewards.guest.join')} onPress={() => openScreen('SignIn')} />
      }
    >
      <QueryState query={signedIn ? queries : queries[0]}>
        {(shop, standing) => (
          <>
            <Tiers {...{ shop, standing }} />
            <HelpLink />
            {signedIn && (
              <History
                title={t('rewards.tiers.history')}
                query={changes}
                renderItem={(change) => <TierChange change={change} />}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** With no `standing`, as for a guest, it marks the tier that a new account would start in. */
function Tiers({ shop, standing }) {
  const { t } = useTranslation();
  const { terms } = shop;
  const gifts = welcomePoints(terms, { inLaunch: isLaunchOpen(shop, useNow()) });
  const points = standing?.lifetimePoints ?? gifts;
  const isKept = standing && points < terms.tiers[standing.tier].fromPoints;
  return (
    <>
      <TierTable
        terms={terms}
        current={standing?.tier ?? tierFor(terms, gifts)}
        currentLabel={t(standing ? 'rewards.tiers.yours' : 'rewards.guest.startsHere')}
      />
      <Text variant="caption" color="quiet" align="center">
        {t('rewards.tiers.footnote')}
        {isKept && ` ${t('rewards.tiers.kept', { tier: standing.tier })}`}
      </Text>
      <SectionTitle title={t('rewards.tiers.rules.title')} />
      <Card>
        {Object.entries(RULES).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`rewards.tiers.rules.${name}.title`)}
            detail={t(`rewards.tiers.rules.${name}.text`, {
              points,
              context: standing ? undefined : 'guest',
            })}
          />
        ))}
      </Card>
    </>
  );
}

function TierChange({ change: { fromTier, toTier, cause, entryId, lifetimePoints, createdAt } }) {
  const { t } = useTranslation();
  const move = !fromTier ? 'joined' : outranks(toTier, fromTier) ? 'rose' : 'dropped';
  const why = fromTier
    ? t(cause === 'terms' ? 'rewards.tiers.byNewTerms' : 'rewards.tiers.because', {
        cause: t(`rewards.tiers.causes.${NAMED_CAUSES.includes(cause) ? cause : 'bonus'}`),
        points: lifetimePoints,
      })
    : t('rewards.tiers.everyoneStarts');
  return (
    <Card padding={space.gap}>
      <ListRow
        start={<TierBadge tier={toTier} size={40} />}
        title={t(`rewards.tiers.${move}`, { tier: toTier })}
        detail={`${formatDate(createdAt)}\n${why}`}
        onPress={entryId ? () => openReceipt({ id: entryId }) : undefined}
      />
    </Card>
  );
}
