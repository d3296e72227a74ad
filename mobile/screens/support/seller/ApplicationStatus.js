import { useTranslation } from 'react-i18next';
import { APPLICATION_STEPS } from '../../../../rules/statuses.js';
import {
  Button,
  Card,
  Divider,
  FigureRow,
  ListRow,
  Notice,
  Pill,
  Row,
  Screen,
  SectionTitle,
  Track,
} from '../../../components';
import { statusTone } from '../../../components/RecordStatus';
import { StaffNote } from '../../../components/StaffNote';
import { space } from '../../../theme';
import { formatPhone, formatShortDate, isolate, localised, ltr } from '../../../utils/format';

// The states of the review and of the decision.
const PROGRESS = {
  new: ['todo', 'todo'],
  reviewing: ['current', 'todo'],
  accepted: ['done', 'done'],
  declined: ['done', 'failed'],
};

/** The latest application, and under it those `accepted` before, which still stand. */
export function ApplicationStatus({ application, accepted, categories, onApplyAgain }) {
  const { t } = useTranslation();
  const { company, licenceNo, contact, status, staffNote, createdAt, updatedAt } = application;
  const isDecided = !(status in APPLICATION_STEPS);
  const [review, decision] = PROGRESS[status];
  const named = (step) => t(`support.seller.statuses.${step}`);
  const steps = [
    { label: named('new'), detail: formatShortDate(createdAt), state: 'done' },
    { label: named('reviewing'), state: review },
    isDecided
      ? { label: named(status), detail: formatShortDate(updatedAt), state: decision }
      : { label: t('support.seller.decision'), state: decision },
  ];

  return (
    <Screen title={t('support.seller.title')} refreshable>
      <Card gap={space.page}>
        <Track steps={steps} />
        <Notice tone={statusTone(status)} text={t(`support.seller.next.${status}`)} />
        {staffNote && <StaffNote note={staffNote} />}
      </Card>
      <Card>
        <ListRow icon="storefront-outline" title={isolate(company)} />
        <Divider />
        <FigureRow label={t('support.seller.licenceNo')} value={ltr(licenceNo)} />
        <FigureRow label={t('support.seller.contact')} value={formatPhone(contact)} />
        <Row wrap gap={space.sm}>
          {categories
            .filter(({ id }) => application.categories.includes(id))
            .map((category) => (
              <Pill key={category.id} label={localised(category, 'name')} />
            ))}
        </Row>
      </Card>
      {accepted.length > 0 && <SectionTitle title={t('support.seller.earlier')} />}
      {accepted.map((one) => (
        <Card key={one.id} edge="good">
          <ListRow
            icon="storefront-outline"
            title={isolate(one.company)}
            detail={ltr(one.licenceNo)}
            tag={<Pill tone="good" label={named('accepted')} />}
          />
          {one.staffNote && <StaffNote note={one.staffNote} />}
        </Card>
      ))}
      {isDecided && (
        <Button kind="secondary" title={t('support.seller.again')} onPress={onApplyAgain} />
      )}
    </Screen>
  );
}
