import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { SectionTitle } from '../rows';
import { QueryState } from '../states';

/** A paged list at the foot of a screen that scrolls as a whole, as one with a form must. */
export function History({ title, query, renderItem, empty }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={title} />
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0
            ? empty
            : items.map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>)
        }
      </QueryState>
      <ErrorNotice error={query.isFetchNextPageError && query.error} />
      {query.hasNextPage && (
        <Button
          small
          kind="secondary"
          title={t('rewards.showMore')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
