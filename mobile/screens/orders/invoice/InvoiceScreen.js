import { useTranslation } from 'react-i18next';
import { lineValue } from '../../../../rules/money.js';
import { useInvoice } from '../../../api/orders';
import {
  Card,
  Divider,
  FigureRow,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../components';
import { useLanguage } from '../../../stores/language';
import { space } from '../../../theme';
import {
  formatAed,
  formatDate,
  isolate,
  isolateLines,
  localised,
  ltr,
} from '../../../utils/format';
import { LABELS, documentsOf } from './documents';
import { PrintButton } from './PrintButton';

export default function InvoiceScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen refreshable title={t('orders.invoice.plain')}>
      <QueryState query={useInvoice(route.params.id)}>
        {(invoice) =>
          documentsOf(invoice).map((document) => (
            <Document key={document.number} document={document} />
          ))
        }
      </QueryState>
    </Screen>
  );
}

function Document({ document }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { title, facts, items, totals } = document;
  const worded = (words) => words[language] ?? words.en;
  const [name, address] = [document.sellerName, document.sellerAddress].map(worded);
  return (
    <Card gap={space.sm}>
      <Row wrap justify="space-between" gap={space.xs}>
        <Text variant="heading" role="heading" aria-level={2}>
          {worded(title)}
        </Text>
        <Text color="quiet">{title[language === 'ar' ? 'en' : 'ar']}</Text>
      </Row>
      <Stack gap={0}>
        {name && <Text bold>{isolate(name)}</Text>}
        {address && <Text color="quiet">{isolateLines(address)}</Text>}
      </Stack>
      {facts.map(({ name, value }) => (
        <FigureRow
          key={name}
          label={worded(LABELS[name])}
          value={name === 'date' ? formatDate(value) : ltr(value)}
        />
      ))}
      {items.length > 0 && <Divider />}
      {items.map((item) => (
        <FigureRow
          key={item.productId}
          label={isolate(localised(item, 'title'))}
          detail={t('checkout.line.priced', { qty: item.qty, unitPrice: item.unitPrice })}
          value={formatAed(lineValue(item))}
        />
      ))}
      <Divider />
      {totals.map(({ name, value, strong }) => (
        <FigureRow
          key={name}
          strong={strong}
          label={worded(LABELS[name])}
          value={formatAed(value)}
        />
      ))}
      <PrintButton document={document} />
    </Card>
  );
}
