import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { STARTING_TIER } from '../../../../rules/tiers.js';
import { useShownTier } from '../../../api/rewards';
import { useShop } from '../../../api/session';
import { Card, Divider, QueryState, Screen, Stack, Text } from '../../../components';
import { space } from '../../../theme';
import { HowPointsWork } from './HowPointsWork';

const QUESTIONS = [
  'earn',
  'wait',
  'spend',
  'expire',
  'milestones',
  'tiers',
  'returns',
  'credit',
  'change',
];

/** The values that the answers name, for one tier. */
function figuresOf(t, terms, tier) {
  const { tiers, milestones } = terms;
  return {
    ...tiers[tier],
    tier,
    guardFrom: tiers.guard.fromPoints,
    queenFrom: tiers.queen.fromPoints,
    least: terms.milestoneMinimumAed,
    milestones: milestones
      .map((milestone) => t('rewards.terms.milestone', { ...milestone }))
      .join(t('common.comma')),
  };
}

export default function HowRewardsWorkScreen() {
  const { t } = useTranslation();
  const tier = useShownTier() ?? STARTING_TIER;
  return (
    <Screen refreshable title={t('rewards.help.title')}>
      <QueryState query={useShop()}>
        {({ terms }) => {
          const hasMilestones = tier === STARTING_TIER && terms.milestones.length > 0;
          const questions = QUESTIONS.filter((name) => name !== 'milestones' || hasMilestones);
          return (
            <>
              <HowPointsWork figures={terms.tiers[tier]} />
              <Card>
                {questions.map((name, index) => (
                  <Fragment key={name}>
                    {index > 0 && <Divider />}
                    <Stack gap={space.xs}>
                      <Text bold role="heading" aria-level={2}>
                        {t(`rewards.help.${name}.question`)}
                      </Text>
                      <Text color="quiet">
                        {t(`rewards.help.${name}.answer`, figuresOf(t, terms, tier))}
                      </Text>
                    </Stack>
                  </Fragment>
                ))}
              </Card>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
