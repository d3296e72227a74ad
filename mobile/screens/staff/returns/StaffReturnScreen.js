import { useTranslation } from 'react-i18next';
import { RETURN_STEPS } from '../../../../rules/statuses.js';
import { useRecord } from '../../../api/staff';
import { Card, Divider, Notice, Text } from '../../../components';
import { OrderLine } from '../../../components/OrderLine';
import { PrivatePictures } from '../../../components/PrivatePicture';
import { RefundFigures } from '../../../components/RefundFigures';
import { isolateLines } from '../../../utils/format';
import { Panel, Split } from '../frame/layout';
import { staffScreen } from '../frame/staffScreen';
import { askWithNote, statusDecisions } from '../queue/decisions';
import { Iban } from '../queue/Iban';
import { NoteRow, OrderLink, ShopperLink } from '../queue/people';
import { Status } from '../queue/QueueCard';
import { RecordScreen } from '../queue/RecordScreen';
import { askRefund } from './refund';

export default staffScreen(function Return({ route }) {
  const { t } = useTranslation();
  const title = ({ orderNumber }) => t('staff.returns.of', { number: orderNumber });
  const decisions = (request) =>
    statusDecisions(t, {
      kind: 'returns',
      record: request,
      steps: RETURN_STEPS,
      subject: title(request),
      asks: {
        approved: { text: t('staff.returns.askApproved') },
        rejected: askWithNote(t, t('staff.returns.askRejected')),
        refunded: request.estimate ? askRefund(t, request) : {},
      },
    });

  return (
    <RecordScreen query={useRecord('returns', route.params.id)} {...{ title, decisions }}>
      {(request) => (
        <Split>
          <Panel title={t('staff.items')} end={<Status status={request.status} />}>
            {request.items.map((item) => (
              <OrderLine key={item.productId} item={item} />
            ))}
            <Notice
              tone="neutral"
              icon="chatbubble"
              title={t('staff.returns.reason')}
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
                <Iban iban={request.iban} />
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
