import { useTranslation } from 'react-i18next';
import { MAX_PRODUCT_PICTURES, productForm } from '../../../../rules/forms/catalogue.js';
import { useCategories } from '../../../api/catalogue';
import { useWrite } from '../../../api/hooks';
import { staffUrl, useRecord, useSellers } from '../../../api/staff';
import { SideBySide, SwitchRow, toast } from '../../../components';
import { SelectField, TextField, useForm } from '../../../components/forms';
import { FormScreen, LoadingScreen } from '../../../components/frames';
import { PhotoField } from '../../../components/PhotoField';
import { Panel, Split, useWide } from '../frame/layout';
import { staffScreen } from '../frame/staffScreen';
import { productValues } from './productValues';
import { ReferencePrices } from './ReferencePrices';
import { categoryOptions } from './tree';

const ERROR_FIELDS = {
  sku_taken: 'sku',
  category_unknown: 'categoryId',
  seller_not_accepted: 'sellerId',
};

function ProductForm({ product, categories, sellers, onSaved, ...screen }) {
  const { t } = useTranslation();
  const wide = useWide();
  const url = product ? staffUrl('products', product.id) : '/staff/products';
  const save = useWrite((data) => ({ method: product ? 'patch' : 'post', url, data }));
  const form = useForm({
    schema: productForm,
    initialValues: productValues(product),
    editing: product,
    draft: url,
    errorFields: ERROR_FIELDS,
    async onSubmit(data) {
      await save.mutateAsync(data);
      toast(t('common.saved'));
      onSaved();
    },
  });
  const field = (name) => ({ form, name, label: t(`staff.products.${name}`) });
  // By the saved title, as a field that changed its kind would lose the cursor.
  const isLong = (name) => product?.[name]?.length > 60;
  const toggle = (name) => (
    <SwitchRow
      title={field(name).label}
      value={form.values[name]}
      onChange={(value) => form.set(name, value)}
    />
  );
  return (
    <FormScreen
      form={form}
      action={t('common.save')}
      actionStyle={wide && { alignSelf: 'flex-end', minWidth: 220 }}
      {...screen}
    >
      <Split>
        <Panel title={t('staff.products.about')}>
          <TextField {...field('titleEn')} dir="ltr" multiline={isLong('titleEn')} />
          <TextField {...field('titleAr')} dir="rtl" optional multiline={isLong('titleAr')} />
          <SelectField {...field('categoryId')} options={categoryOptions(categories)} />
          <PhotoField {...field('imageIds')} max={MAX_PRODUCT_PICTURES} />
          <TextField {...field('descEn')} dir="ltr" optional multiline />
          <TextField {...field('descAr')} dir="rtl" optional multiline />
          <TextField {...field('brand')} optional />
        </Panel>
        <>
          <Panel title={t('staff.products.selling')}>
            <SideBySide>
              <TextField {...field('priceAed')} kind="amount" />
              <TextField {...field('stock')} kind="number" />
            </SideBySide>
            <TextField {...field('sku')} optional autoCapitalize="none" autoCorrect={false} />
            <SelectField
              {...field('sellerId')}
              placeholder={t('staff.products.ownStock')}
              options={sellers.map(({ id, company }) => ({ value: id, label: company }))}
            />
            {toggle('active')}
            {toggle('featured')}
          </Panel>
          <ReferencePrices form={form} saved={product?.referencePrices} />
        </>
      </Split>
    </FormScreen>
  );
}

export default staffScreen(function Product({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const isNew = id === 'new';
  // With no cache, a form never opens on an earlier visit's stock.
  const product = useRecord('products', id, { enabled: !isNew, gcTime: 0 });
  const categories = useCategories();
  const sellers = useSellers();
  const queries = [categories, sellers, ...(isNew ? [] : [product])];
  const screen = {
    gradient: true,
    wide: true,
    title: t(`staff.products.${isNew ? 'create' : 'edit'}`),
  };
  if (queries.some(({ data }) => !data)) return <LoadingScreen query={queries} {...screen} />;
  return (
    <ProductForm
      key={id}
      product={product.data}
      categories={categories.data}
      sellers={sellers.data}
      onSaved={() => navigation.popTo('Staff', { tab: 'products' })}
      {...screen}
    />
  );
});
