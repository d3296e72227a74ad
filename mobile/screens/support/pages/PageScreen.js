import { useTranslation } from 'react-i18next';
import { pageBlocks } from '../../../../rules/pages.js';
import { usePages } from '../../../api/support';
import { Button, Card, EmptyState, QueryState, Row, Screen, Text } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { isolate, localised } from '../../../utils/format';

/** The screen that does what a page describes. */
const NEXT_STEPS = {
  contact: { screen: 'Tickets', title: 'support.title' },
  'delete-account': { screen: 'DeleteAccount', title: 'account.deletion.title' },
};

export default function PageScreen({ route }) {
  const { t } = useTranslation();
  const query = usePages();
  const page = query.data?.items.find(({ slug }) => slug === route.params.slug);
  return (
    <Screen title={page && localised(page, 'title')}>
      <QueryState query={query}>
        {({ company }) =>
          page ? (
            <Page page={page} company={company} />
          ) : (
            <EmptyState icon="document-text-outline" title={t('errors.not_found')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function Page({ page, company }) {
  const { t } = useTranslation();
  const next = NEXT_STEPS[page.slug];
  const smallPrint = [
    localised(company, 'legalName'),
    localised(company, 'legalAddress'),
    company.trn && t('support.pages.trn', company),
    page.updatedAt && t('support.pages.updated', page),
  ].filter(Boolean);
  return (
    <>
      <Card gap={space.sm}>
        {pageBlocks(localised(page, 'text')).map((block, index) => (
          <Block key={index} {...block} />
        ))}
      </Card>
      {next && (
        <Button kind="secondary" title={t(next.title)} onPress={() => openScreen(next.screen)} />
      )}
      {smallPrint.length > 0 && (
        <Text variant="caption" color="quiet" align="center" selectable>
          {smallPrint.map(isolate).join('\n')}
        </Text>
      )}
    </>
  );
}

function Block({ kind, text }) {
  if (kind === 'heading') {
    return (
      <Text variant="heading" role="heading" aria-level={2} style={{ marginTop: space.sm }}>
        {text}
      </Text>
    );
  }
  return (
    <Row align="flex-start" gap={space.sm}>
      {kind === 'item' && <Text color="link">•</Text>}
      <Text grow selectable>
        {text}
      </Text>
    </Row>
  );
}
