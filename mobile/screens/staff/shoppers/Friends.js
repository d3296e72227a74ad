import { useTranslation } from 'react-i18next';
import { usePaged } from '../../../api/hooks';
import { Button, ListRow, QueryState, Sheet } from '../../../components';
import { person } from '../queue/people';

/** Those who joined with a shopper's code, and what became of each award. */
export function Friends({ shopperUrl, onOpen, onClose }) {
  const { t } = useTranslation();
  const query = usePaged(`${shopperUrl}/referrals`);
  return (
    <Sheet title={t('staff.shoppers.friends')} onClose={onClose}>
      <QueryState query={query}>
        {({ items }) =>
          items.map((friend) => (
            <ListRow
              key={friend.id}
              icon="person-outline"
              title={person(t, friend).title}
              detail={t(`staff.shoppers.friend.${friend.status}`, friend)}
              onPress={() => {
                onClose();
                onOpen(friend.id);
              }}
            />
          ))
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          small
          kind="secondary"
          title={t('staff.shoppers.moreFriends')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
