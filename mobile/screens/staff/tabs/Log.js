import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../../components';
import { formatTime, isolate, localised } from '../../../utils/format';
import { person, shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';

/** What an entry's sentence leaves out: the shopper, any note, and the settings or fields changed. */
function particulars(t, { action, subject, detail }) {
  const note = localised(detail, 'reason') || detail.note;
  const { deliveryFeeAed: fee, launchPeriodEndsAt: end, ...others } = detail;
  const otherSettings = action === 'settings_changed' ? Object.keys(others) : [];
  const fields = action === 'product_changed' ? Object.keys(detail) : [];
  const fieldName = (name) => {
    if (name === 'referencePrices') return t('staff.references.title');
    if (name === 'stock')
      return t('staff.log.stock', { before: detail.stockSeen, after: detail.stock });
    if (name === 'priceAed') return t('staff.log.price', { price: detail.priceAed });
    return t(`staff.products.${name}`);
  };
  return [
    'shopperPhone' in subject && t('staff.log.shopper', { who: shopperOf(t, subject).title }),
    note && isolate(note),
    fee && t('staff.log.fee', { fee }),
    end && t('staff.log.launch', { end }),
    end === null && t('staff.settings.launch.none'),
    ...otherSettings.map((name) => t(`staff.settings.fields.${name}`)),
    ...fields.filter((name) => name !== 'stockSeen').map(fieldName),
  ].filter(Boolean);
}

function Entry({ entry }) {
  const { t } = useTranslation();
  const { action, subject, detail } = entry;
  const values = {
    ...detail,
    ...subject,
    name: localised(subject, 'name'),
    status: detail.status && t(`staff.statuses.${detail.status}`),
    page: detail.page && t(`support.pages.titles.${detail.page}`),
    kind: detail.kind && t(`staff.cards.kinds.${detail.kind}`),
  };
  const more = particulars(t, entry);
  const who = person(t, { name: entry.staffName, phone: entry.staffPhone });
  return (
    <Card role="article" gap={2} padding={14}>
      <Text bold>{t(`staff.log.actions.${action}`, { replace: values })}</Text>
      {more.length > 0 && <Text>{more.join(t('common.separator'))}</Text>}
      <Text variant="caption" color="quiet">
        {[formatTime(entry.createdAt), t('staff.log.by', { who: who.title }), who.detail]
          .filter(Boolean)
          .join(t('common.separator'))}
      </Text>
    </Card>
  );
}

export function Log() {
  return <Queue tab="log" byDay="createdAt" renderItem={(entry) => <Entry entry={entry} />} />;
}
