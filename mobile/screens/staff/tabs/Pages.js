import { useTranslation } from 'react-i18next';
import { pageForm } from '../../../../rules/forms/settings.js';
import { usePages } from '../../../api/support';
import { Button, Pill, QueryState, Row, Text } from '../../../components';
import { TextField } from '../../../components/forms';
import { serverAddress } from '../../../device/serverAddress';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { localised, ltr } from '../../../utils/format';
import { Panel, TabPage } from '../frame/layout';
import { DecisionButton } from '../queue/decisions';

function PagePanel({ page }) {
  const { t } = useTranslation();
  const { slug, textEn, textAr, updatedAt } = page;
  const url = `/staff/pages/${slug}`;
  const title = localised(page, 'title');
  const field = (form, name, dir) => (
    <TextField {...{ form, name, dir }} label={t(`staff.pages.${name}`)} multiline rows={9} />
  );
  const edit = {
    label: t('common.edit'),
    subject: title,
    quiet: true,
    ask: {
      text: t('staff.pages.format'),
      action: t('staff.pages.publish'),
      schema: pageForm,
      initialValues: { textEn, textAr },
      editing: page,
      draft: url,
      fields: (form) => (
        <>
          {field(form, 'textEn', 'ltr')}
          {field(form, 'textAr', 'rtl')}
        </>
      ),
    },
    request: (data) => ({ method: 'patch', url, data }),
  };
  return (
    <Panel
      title={title}
      end={
        <Pill
          tone={updatedAt ? 'good' : 'neutral'}
          label={updatedAt ? t('support.pages.updated', page) : t('staff.pages.standard')}
        />
      }
    >
      <Text color="quiet" selectable>
        {ltr(`${serverAddress}/pages/${slug}`)}
      </Text>
      <Row wrap gap={space.sm}>
        <DecisionButton decision={edit} />
        <Button
          small
          kind="plain"
          title={t('staff.pages.view')}
          onPress={() => openScreen('Page', { slug })}
        />
      </Row>
    </Panel>
  );
}

export function Pages() {
  const { t } = useTranslation();
  return (
    <TabPage>
      <Text color="quiet">{t('staff.pages.about')}</Text>
      <QueryState query={usePages()}>
        {({ items }) => items.map((page) => <PagePanel key={page.slug} page={page} />)}
      </QueryState>
    </TabPage>
  );
}
