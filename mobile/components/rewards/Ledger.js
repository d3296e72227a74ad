import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntries } from '../../api/rewards';
import { Chips } from '../Chips';
import { Stack } from '../layout';
import { PagedList } from '../PagedList';
import { EmptyState } from '../states';
import { TYPE_ICONS } from './entries';
import { EntryCard } from './EntryCard';
import { openReceipt } from './open';

// The ledger keeps a deduction as cleared, but a shopper reads "cleared" as hers to spend.
const STATUS_FILTERS = {
  pending: { status: 'pending' },
  cleared: { status: 'cleared', effect: 'added' },
  deducted: { effect: 'deducted' },
  void: { status: 'void' },
};

/** Every entry by day, under its filters. It is a list, so its screen must not scroll. */
export function Ledger({ prefix, header, onOpenEntry = openReceipt }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({});
  const entries = useEntries({ type: filters.type, ...STATUS_FILTERS[filters.status] }, prefix);

  const filter = (name, options) => (
    <Chips
      label={t(`rewards.ledger.${name}`)}
      options={[{ value: undefined, label: t(`rewards.ledger.any.${name}`) }, ...options]}
      value={filters[name]}
      onChange={(value) => setFilters({ ...filters, [name]: value })}
    />
  );
  const statuses = Object.keys(STATUS_FILTERS).map((value) => ({
    value,
    label: t(`rewards.statuses.${value}`),
  }));
  const types = Object.keys(TYPE_ICONS).map((value) => ({
    value,
    label: t(`rewards.types.${value}`),
  }));

  return (
    <PagedList
      query={entries}
      byDay="createdAt"
      header={
        <>
          {header}
          <Stack gap={0}>
            {filter('status', statuses)}
            {filter('type', types)}
          </Stack>
        </>
      }
      renderItem={(entry) => <EntryCard entry={entry} onOpen={onOpenEntry} />}
      empty={
        filters.status || filters.type ? (
          <EmptyState
            icon="funnel-outline"
            title={t('rewards.ledger.noMatch')}
            action={t('rewards.ledger.clearFilters')}
            onPress={() => setFilters({})}
          />
        ) : (
          <EmptyState
            icon="sparkles-outline"
            tone="points"
            title={t('rewards.ledger.empty')}
            text={t('rewards.ledger.emptyText')}
          />
        )
      }
    />
  );
}
