import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WAITING_STATUSES } from '../../../../rules/statuses.js';
import { usePaged } from '../../../api/hooks';
import { LIVE, useWaiting } from '../../../api/staff';
import { Chips, EmptyState, PagedList, Row, Stack } from '../../../components';
import { badgeText } from '../../../components/Pill';
import { useAfterPause } from '../../../hooks/useAfterPause';
import { holdTaps } from '../../../hooks/useTapGuard';
import { space } from '../../../theme';
import { SearchField } from '../../catalogue/SearchBox';

// Longer than the usual guard, as a decided row's place is taken by one that looks the same.
const SLIDE_GUARD_MS = 1_200;

/**
 * The list of a tab, opening on the first of its `statuses`. A search looks through every status.
 * `action` stands beside the search, and `children` under it.
 */
export function Queue({ tab, path, statuses, searchable, params, action, children, ...list }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(statuses?.[0]);
  const [typed, setTyped] = useState('');
  const q = useAfterPause(typed.trim()) || undefined;
  const status = q ? undefined : chosen;
  const oldestFirst = WAITING_STATUSES[tab]?.includes(status) || undefined;
  const query = usePaged(path ?? `/staff/${tab}`, {
    params: { ...params, status, q, oldestFirst },
    ...LIVE,
  });
  useHoldWhenRowsMove(query.data?.items);
  const counts = useWaiting().data?.[tab] ?? {};

  function chip(value) {
    const name = t(`staff.statuses.${value}`);
    const waiting = counts[value] && badgeText(counts[value]);
    return { value, label: waiting ? t('staff.counted', { name, waiting }) : name };
  }

  const header = (
    <Stack gap={space.sm} style={{ paddingTop: 10 }}>
      {(searchable || action) && (
        <Row gap={space.sm}>
          {searchable && (
            <Stack grow>
              <SearchField
                value={typed}
                onChangeText={setTyped}
                aria-label={t(`staff.search.${tab}`)}
                placeholder={t(`staff.search.${tab}`)}
              />
            </Stack>
          )}
          {action}
        </Row>
      )}
      {statuses && (
        <Chips
          label={t('staff.status')}
          options={[...statuses.map(chip), { value: undefined, label: t('common.all') }]}
          value={status}
          onChange={(value) => {
            setTyped('');
            setChosen(value);
          }}
        />
      )}
      {children}
    </Stack>
  );

  const empty = q ? (
    <EmptyState
      icon="search-outline"
      title={t('staff.noMatch')}
      action={t('shop.clearSearch')}
      onPress={() => setTyped('')}
    />
  ) : (
    <EmptyState
      icon="file-tray-outline"
      title={t('staff.empty.title')}
      text={t(`staff.empty.${tab}`)}
    />
  );

  return <PagedList {...{ query, header, empty }} {...list} />;
}

function useHoldWhenRowsMove(rows = []) {
  const places = rows.map(({ id, status }) => `${id} ${status},`).join('');
  const before = useRef(places);
  useLayoutEffect(() => {
    if (!places.startsWith(before.current)) holdTaps(SLIDE_GUARD_MS);
    before.current = places;
  }, [places]);
}
