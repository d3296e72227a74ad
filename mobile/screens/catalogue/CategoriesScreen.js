import { useTranslation } from 'react-i18next';
import { childrenOf, useCategories } from '../../api/catalogue';
import { Card, Divider, EmptyState, ListRow, QueryState, Screen } from '../../components';
import { space } from '../../theme';
import { localised } from '../../utils/format';
import { CategoryGrid, CategoryPicture, openCategory } from './CategoryGrid';
import { SearchLink } from './SearchBox';

export default function CategoriesScreen() {
  const { t } = useTranslation();
  const categories = useCategories();
  return (
    <Screen title={t('common.tabs.Categories')} refreshable>
      <SearchLink />
      <QueryState query={categories}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon="grid-outline"
              title={t('shop.home.empty')}
              text={t('shop.home.emptyText')}
            />
          ) : (
            childrenOf(all).map((root) => <Department key={root.id} root={root} all={all} />)
          )
        }
      </QueryState>
    </Screen>
  );
}

function Department({ root, all }) {
  const within = all.filter(({ id, path }) => path[0] === root.id && id !== root.id);
  return (
    <Card padding={space.gap}>
      <ListRow
        title={localised(root, 'name')}
        start={<CategoryPicture category={root} size={48} />}
        onPress={() => openCategory(root)}
      />
      {within.length > 0 && (
        <>
          <Divider />
          <CategoryGrid categories={within} />
        </>
      )}
    </Card>
  );
}
