import { useTranslation } from 'react-i18next';
import { useReplay } from '../../../api/reports';
import { Button, QueryState, Text } from '../../../components';
import { Panel } from '../frame/layout';
import { ReplayProgress } from './Replay';
import { milestonesText } from './wording';

/** The suggested milestones, with what they would have cost under `terms`. */
export function Suggestion({ terms, milestones, mayReplay, onUse }) {
  const { t } = useTranslation();
  const { query, percent } = useReplay(terms, { milestones }, { enabled: mayReplay });
  return (
    <Panel title={t('staff.terms.suggested')}>
      <Text>{milestonesText(t, milestones)}</Text>
      {query.isFetching && percent > 0 && <ReplayProgress percent={percent} />}
      <QueryState query={query}>
        {({ actual, draft }) => {
          const { amountAed, percentOfSales } = draft.costs.find(
            ({ kind }) => kind === 'milestone',
          );
          const [before, after] = [actual, draft].map(
            ({ members }) => members.guard + members.queen,
          );
          return (
            <Text color="quiet">
              {percentOfSales === null
                ? t('staff.terms.noSales')
                : t('staff.terms.suggestedCost', { amountAed, percentOfSales, before, after })}
            </Text>
          );
        }}
      </QueryState>
      <Button small kind="secondary" title={t('staff.terms.useSuggested')} onPress={onUse} />
    </Panel>
  );
}
