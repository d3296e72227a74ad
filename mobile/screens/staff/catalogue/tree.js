import { childrenOf } from '../../../api/catalogue';
import { localised } from '../../../utils/format';

/** Every category after its parent, as a choice labelled with its whole path. */
export const categoryOptions = (categories, parentId = null, above = []) =>
  childrenOf(categories, parentId).flatMap((category) => {
    const names = [...above, localised(category, 'name')];
    return [
      { value: category.id, label: names.join(' / ') },
      ...categoryOptions(categories, category.id, names),
    ];
  });

export const categoryNames = (t, categories, ids) =>
  categories
    .filter(({ id }) => ids.includes(id))
    .map((category) => localised(category, 'name'))
    .join(t('addresses.separator'));
