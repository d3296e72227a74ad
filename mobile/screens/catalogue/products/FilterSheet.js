import { useTranslation } from 'react-i18next';
import { productFilterForm } from '../../../../rules/forms/catalogue.js';
import { useBrands } from '../../../api/catalogue';
import { Button, Chips, QueryState, Row, Sheet, SwitchRow } from '../../../components';
import { Field, TextField, useForm } from '../../../components/forms';

const NO_FILTERS = { minPrice: '', maxPrice: '', brand: '', inStock: false };

const filterForm = productFilterForm.refine(
  ({ minPrice, maxPrice }) => !minPrice || !maxPrice || Number(minPrice) <= Number(maxPrice),
  { path: ['maxPrice'], error: 'price_range_reversed' },
);

/** `filters` holds only those that are set. `scope` is the list whose brands are offered. */
export function FilterSheet({ scope, filters, onChange, onClose }) {
  const { t } = useTranslation();
  const brands = useBrands(scope);

  function apply(values) {
    onChange(Object.fromEntries(Object.entries(values).filter(([, value]) => value)));
    onClose();
  }

  const form = useForm({
    schema: filterForm,
    initialValues: { ...NO_FILTERS, ...filters },
    onSubmit: apply,
    guard: false,
  });

  return (
    <Sheet
      title={t('shop.filter.title')}
      onClose={onClose}
      footer={
        <Row wrap style={{ rowGap: 8 }}>
          <Button kind="secondary" title={t('shop.filter.reset')} onPress={() => apply({})} />
          <Button style={{ flexGrow: 1 }} title={t('shop.filter.apply')} onPress={form.submit} />
        </Row>
      }
    >
      <Row align="flex-start">
        {['minPrice', 'maxPrice'].map((name) => (
          <TextField
            key={name}
            grow
            form={form}
            name={name}
            kind="amount"
            label={t(`shop.filter.${name}`)}
          />
        ))}
      </Row>
      <SwitchRow
        title={t('shop.filter.inStock')}
        value={form.values.inStock}
        onChange={(on) => form.set('inStock', on)}
      />
      <Field label={t('shop.filter.brand')}>
        <QueryState query={brands}>
          {(found) => (
            <Chips
              wrap
              label={t('shop.filter.brand')}
              value={form.values.brand}
              onChange={(brand) => form.set('brand', brand)}
              options={[
                ...new Set(['', ...found.map(({ name }) => name), filters.brand ?? '']),
              ].map((name) => ({ value: name, label: name || t('common.all') }))}
            />
          )}
        </QueryState>
      </Field>
    </Sheet>
  );
}
