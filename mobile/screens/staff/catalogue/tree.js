import { childrenOf } from '../../../api/catalogue';
import { localised } from '../../../utils/format';

/** Every category after its parent, as a choice. Its own name leads, since a phone cuts the rest. */
export const categoryOptions = (categories, parentId = null, above = []) =>
  childrenOf(categories, parentId).flatMap((category) => {
    const name = localised(category, 'name');
    return [
      { value: category.id, label: above.length > 0 ? `${name} (${above.join(' / ')})` : name },
      ...categoryOptions(categories, category.id, [...above, name]),
    ];
  });

export const categoryNames = (t, categories, ids) =>
  categories
    .filter(({ id }) => ids.includes(id))
    .map((category) => localised(category, 'name'))
    .join(t('common.comma'));
