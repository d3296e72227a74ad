import { useTranslation } from 'react-i18next';
import { APPLICATION_STATUSES, APPLICATION_STEPS } from '../../../../rules/statuses.js';
import { useCategories } from '../../../api/catalogue';
import { Text } from '../../../components';
import { formatDateTime, formatPhone, isolate, ltr } from '../../../utils/format';
import { categoryNames } from '../catalogue/tree';
import { askWithNote, statusDecisions } from '../queue/decisions';
import { NoteRow, shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

function Application({ application }) {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  const company = isolate(application.company);
  return (
    <QueueCard
      title={company}
      detail={formatDateTime(application.createdAt)}
      facts={[
        shopperOf(t, application),
        { title: ltr(application.licenceNo), detail: t('staff.applications.licence') },
      ]}
      status={application.status}
      decisions={statusDecisions(t, {
        kind: 'seller-applications',
        record: application,
        steps: APPLICATION_STEPS,
        subject: company,
        asks: {
          accepted: askWithNote(t, t('staff.applications.askAccepted'), {
            label: t('staff.note.label'),
            optional: true,
          }),
          declined: askWithNote(t, t('staff.applications.askDeclined')),
        },
      }).map((decision) => ({ ...decision, quiet: !decision.ask }))}
    >
      <Text color="quiet" selectable>
        {[
          application.contact && `${t('staff.contact')}: ${formatPhone(application.contact)}`,
          `${t('staff.tabs.categories')}: ${categoryNames(t, categories, application.categories)}`,
        ]
          .filter(Boolean)
          .join('\n')}
      </Text>
      <NoteRow record={application} />
    </QueueCard>
  );
}

export function Applications() {
  return (
    <Queue
      tab="applications"
      path="/staff/seller-applications"
      statuses={APPLICATION_STATUSES}
      renderItem={(application) => <Application application={application} />}
    />
  );
}
