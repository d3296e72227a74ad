import { useTranslation } from 'react-i18next';
import { RETURN_STEPS } from '../../../../rules/statuses.js';
import { useRecord } from '../../../api/staff';
import { Card, Divider, FigureRow, Notice, Text } from '../../../components';
import { OrderLine } from '../../../components/OrderLine';
import { PrivatePictures } from '../../../components/PrivatePicture';
import { shownReturnStatus } from '../../../components/RecordStatus';
import { RefundFigures } from '../../../components/RefundFigures';
import { isolate, isolateLines } from '../../../utils/format';
import { Panel, Split } from '../frame/layout';
import { staffScreen } from '../frame/staffScreen';
import { StaffCardRefund } from '../orders/StaffCardRefund';
import { askWithNote, statusDecisions } from '../queue/decisions';
import { Iban } from '../queue/Iban';
import { NoteRow, OrderLink, ShopperLink } from '../queue/people';
import { Status } from '../queue/QueueCard';
import { RecordScreen } from '../queue/RecordScreen';
import { askRefund } from './refund';
import { returnTitle } from './Returns';

function returnDecisions(t, request) {
  const { status, estimate, estimateWithFee } = request;
  const decisions = statusDecisions(t, {
    kind: 'returns',
    record: request,
    steps: RETURN_STEPS,
    subject: returnTitle(t, request),
    asks: {
      approved: askWithNote(t, t('staff.returns.askApproved'), {
        label: t('staff.note.label'),
        optional: true,
      }),
      rejected: askWithNote(t, t('staff.returns.askRejected')),
      refunded: estimate ? askRefund(t, request, estimate) : {},
    },
  }).map((decision) => ({
    ...decision,
    done: (decided) => `${decision.subject}: ${t(`staff.statuses.${shownReturnStatus(decided)}`)}`,
  }));
  if (status !== 'approved' || !estimateWithFee) return decisions;
  const withFee = {
    ...decisions[0],
    label: t('staff.returns.refundWithFee'),
    quiet: true,
    ask: askRefund(t, request, estimateWithFee, true),
  };
  return [decisions[0], withFee, ...decisions.slice(1)];
}

export default staffScreen(function Return({ route }) {
  const { t } = useTranslation();
  const title = (request) => returnTitle(t, request);
  const decisions = (request) => returnDecisions(t, request);

  return (
    <RecordScreen query={useRecord('returns', route.params.id)} {...{ title, decisions }}>
      {(request) => (
        <Split>
          <Panel title={t('staff.items')} end={<Status status={shownReturnStatus(request)} />}>
            {request.items.map((item) => (
              <OrderLine key={item.productId} item={item} />
            ))}
            <Notice
              tone="neutral"
              icon="chatbubble"
              title={t(request.kind === 'shopper' ? 'staff.returns.reason' : 'staff.note.reason')}
              text={isolateLines(request.reason)}
            />
            {request.photoIds.length > 0 && <PrivatePictures ids={request.photoIds} />}
            <NoteRow record={request} />
          </Panel>
          <>
            {request.status !== 'rejected' && (
              <Panel
                title={t(request.estimate ? 'staff.returns.estimate' : 'staff.returns.refunded')}
              >
                <RefundFigures figures={request.estimate ?? request} />
                <StaffCardRefund refund={request.cardRefund} />
                <Iban iban={request.iban} />
                {request.transferReference && (
                  <FigureRow
                    label={t('staff.note.reference')}
                    value={isolate(request.transferReference)}
                  />
                )}
                {Boolean(request.estimate) && (
                  <Text variant="caption" color="quiet">
                    {t('staff.returns.estimateHint')}
                  </Text>
                )}
              </Panel>
            )}
            <Card>
              <ShopperLink record={request} />
              <Divider />
              <OrderLink record={request} />
            </Card>
          </>
        </Split>
      )}
    </RecordScreen>
  );
});
