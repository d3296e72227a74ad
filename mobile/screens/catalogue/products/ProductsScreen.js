import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEARCH_LENGTH } from '../../../../rules/forms/catalogue.js';
import { childrenOf, useCategories } from '../../../api/catalogue';
import { usePaged } from '../../../api/hooks';
import { Chip, Chips, EmptyState, PagedList, Row, Screen, Stack, Text } from '../../../components';
import { useAfterPause } from '../../../hooks/useAfterPause';
import { space, useLargeText } from '../../../theme';
import { localised } from '../../../utils/format';
import { useColumns } from '../Grid';
import { useProductCards } from '../ProductCard';
import { SearchField } from '../SearchBox';
import { FilterSheet } from './FilterSheet';
import { SearchNotice } from './SearchNotice';
import { SortSheet } from './SortSheet';

export default function ProductsScreen({ navigation, route: { params = {} } }) {
  return <Listing key={`${params.categoryId} ${params.q}`} {...params} navigation={navigation} />;
}

function Listing({ categoryId: openedOn, q: openedWith = '', typing, navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState(openedWith);
  const [categoryId, setCategoryId] = useState(openedOn);
  const [filters, setFilters] = useState({});
  const [sort, setSort] = useState();
  const [sheet, setSheet] = useState(null);
  const q = useAfterPause(text.trim()) || undefined;

  const params = { q, categoryId, sort, ...filters };
  const products = usePaged('/products', { params });
  const categories = useCategories().data ?? [];
  const renderCard = useProductCards();
  const columns = useColumns(2);
  const largeText = useLargeText();

  const department = categories.find(({ id }) => id === openedOn);
  const narrower = childrenOf(categories, openedOn);
  const filterCount = Object.keys(filters).length;
  const close = () => setSheet(null);

  const { items = [], changedWords = [], droppedWords = [] } = products.data ?? {};
  const wasReworded = items.length > 0 && changedWords.length + droppedWords.length > 0;

  // One press always leads to products. The words stay if the shop has anything for them.
  function clearFilters() {
    const keptWords = products.data.matchesUnfiltered ? q : undefined;
    setFilters({});
    setText(keptWords ?? '');
    const isDepartmentEmpty = !q && filterCount === 0 && categoryId === openedOn;
    if (openedOn && (keptWords || isDepartmentEmpty))
      navigation.setParams({ categoryId: undefined, q: keptWords });
    else setCategoryId(openedOn);
  }

  return (
    <Screen
      scroll={false}
      heading={
        <SearchField
          value={text}
          onChangeText={setText}
          autoFocus={Boolean(typing)}
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t('shop.searchShort')}
        />
      }
    >
      <Stack gap={0} style={{ paddingHorizontal: space.page }}>
        <Row wrap={largeText} gap={space.sm} style={{ rowGap: 0 }}>
          <Text
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={largeText ? { width: '100%' } : { flex: 1 }}
          >
            {department
              ? localised(department, 'name')
              : t(q ? 'shop.results' : 'shop.allProducts')}
          </Text>
          <Chip
            icon="swap-vertical"
            label={t('shop.sort.title')}
            selected={Boolean(sort)}
            onPress={() => setSheet('sort')}
          />
          <Chip
            icon="options-outline"
            label={t(filterCount > 0 ? 'shop.filter.counted' : 'shop.filter.title', {
              filterCount,
            })}
            selected={filterCount > 0}
            onPress={() => setSheet('filter')}
          />
        </Row>
        {narrower.length > 0 && (
          <Chips
            label={t('common.tabs.Categories')}
            value={categoryId}
            onChange={setCategoryId}
            options={[
              { value: openedOn, label: t('common.all') },
              ...narrower.map((child) => ({ value: child.id, label: localised(child, 'name') })),
            ]}
          />
        )}
      </Stack>
      <PagedList
        key={JSON.stringify(params)}
        query={products}
        header={wasReworded && <SearchNotice {...{ changedWords, droppedWords }} />}
        columns={columns}
        initialNumToRender={4}
        renderItem={renderCard}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('shop.none')}
            text={t('shop.noneText')}
            action={(q || categoryId || filterCount > 0) && t('shop.filter.clear')}
            onPress={clearFilters}
          />
        }
      />
      {sheet === 'sort' && <SortSheet sort={sort} onChange={setSort} onClose={close} />}
      {sheet === 'filter' && (
        <FilterSheet
          scope={{ categoryId, q }}
          filters={filters}
          onChange={setFilters}
          onClose={close}
        />
      )}
    </Screen>
  );
}
