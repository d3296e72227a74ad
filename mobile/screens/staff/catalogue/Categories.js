import { useTranslation } from 'react-i18next';
import { categoryForm } from '../../../../rules/forms/catalogue.js';
import { childrenOf, useCategories } from '../../../api/catalogue';
import { useOnline } from '../../../api/connection';
import { staffUrl } from '../../../api/staff';
import { Card, ListRow, Picture, QueryState, RoundButton, Row, Stack } from '../../../components';
import { SelectField, TextField } from '../../../components/forms';
import { PhotoField } from '../../../components/PhotoField';
import { space } from '../../../theme';
import { isolate, localised } from '../../../utils/format';
import { TabPage } from '../frame/layout';
import { useDecisions } from '../queue/DecisionProvider';
import { DecisionButton } from '../queue/decisions';
import { categoryOptions } from './tree';

/** With `parents` to choose from, it asks for a new category. */
const askCategory = (t, category, parents) => ({
  action: t('common.save'),
  schema: categoryForm,
  initialValues: {
    nameEn: category.nameEn,
    nameAr: category.nameAr ?? '',
    imageId: category.imageId ?? '',
    ...(parents && { parentId: '' }),
  },
  editing: parents ? undefined : category,
  fields: (form) => (
    <>
      <TextField form={form} name="nameEn" dir="ltr" label={t('staff.nameEn')} />
      <TextField form={form} name="nameAr" dir="rtl" label={t('staff.nameAr')} optional />
      <PhotoField form={form} name="imageId" label={t('staff.categories.picture')} />
      {parents && (
        <SelectField
          form={form}
          name="parentId"
          label={t('staff.categories.parent')}
          placeholder={t('staff.categories.top')}
          hint={t('staff.categories.parentHint')}
          options={parents}
        />
      )}
    </>
  ),
});

function Branch({ category, categories }) {
  const { t } = useTranslation();
  const { decide } = useDecisions();
  const online = useOnline();
  const name = localised(category, 'name');
  const otherName = name === category.nameEn ? category.nameAr : category.nameEn;
  const edit = {
    label: t('staff.categories.edit'),
    subject: isolate(name),
    ask: askCategory(t, category),
    request: (data) => ({ method: 'patch', url: staffUrl('categories', category.id), data }),
  };
  return (
    <>
      <ListRow
        role="article"
        start={<Picture id={category.imageId} size={40} thumb />}
        title={isolate(name)}
        detail={otherName && isolate(otherName)}
        end={
          <RoundButton
            icon="pencil"
            label={edit.label}
            disabled={!online}
            onPress={() => decide(edit)}
          />
        }
      />
      {childrenOf(categories, category.id).map((child) => (
        <Stack key={child.id} style={{ paddingStart: space.page }}>
          <Branch category={child} categories={categories} />
        </Stack>
      ))}
    </>
  );
}

export function Categories() {
  const { t } = useTranslation();
  const create = (categories) => ({
    label: t('staff.categories.create'),
    ask: askCategory(t, { nameEn: '' }, categoryOptions(categories)),
    request: (data) => ({ url: '/staff/categories', data }),
  });
  return (
    <TabPage>
      <QueryState query={useCategories()}>
        {(categories) => (
          <>
            <Row>
              <DecisionButton icon="add" decision={create(categories)} />
            </Row>
            {childrenOf(categories).map((category) => (
              <Card key={category.id} padding={space.gap}>
                <Branch {...{ category, categories }} />
              </Card>
            ))}
          </>
        )}
      </QueryState>
    </TabPage>
  );
}
