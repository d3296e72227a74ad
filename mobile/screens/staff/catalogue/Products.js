import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Picture } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { formatAed, formatNumber, isolate, localised } from '../../../utils/format';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

const openProduct = (id) => openScreen('StaffProduct', { id });

function Product({ product }) {
  const { t } = useTranslation();
  const { referencePriceAed: price, stock } = product;
  return (
    <QueueCard
      start={<Picture id={product.imageIds[0]} size={48} thumb />}
      title={isolate(localised(product, 'title'))}
      detail={[
        product.sku && isolate(product.sku),
        product.featured && t('staff.products.featured'),
      ]
        .filter(Boolean)
        .join(t('common.separator'))}
      facts={[
        {
          title: formatAed(product.priceAed),
          detail: t(price ? 'staff.products.elsewhere' : 'staff.products.unchecked', { price }),
        },
        {
          title: formatNumber(stock),
          detail: t('staff.products.stock'),
          color: stock ? 'text' : 'bad',
        },
      ]}
      status={product.active ? undefined : 'hidden'}
      onPress={() => openProduct(product.id)}
    />
  );
}

export function Products() {
  const { t } = useTranslation();
  const [references, setReferences] = useState();
  return (
    <Queue
      tab="products"
      searchable
      params={{ references }}
      action={<Button small icon="add" title={t('staff.add')} onPress={() => openProduct('new')} />}
      renderItem={(product) => <Product product={product} />}
    >
      <Chips
        label={t('staff.references.title')}
        options={[
          { value: undefined, label: t('common.all') },
          { value: 'stale', label: t('staff.products.stale') },
        ]}
        value={references}
        onChange={setReferences}
      />
    </Queue>
  );
}
