import { useTranslation } from 'react-i18next';
import { pointsToAed } from '../../../rules/points.js';
import { useDeleteAccount, useDeletionPreview } from '../../api/account';
import { useOnline } from '../../api/connection';
import {
  Button,
  Card,
  ErrorNotice,
  FigureRow,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SectionTitle,
  confirm,
  toast,
} from '../../components';
import { openScreen } from '../../navigation/open';
import { formatAed, formatPoints } from '../../utils/format';

const OBSTACLE_SCREENS = {
  order: 'Orders',
  return: 'Orders',
  refund: 'Orders',
  withdrawal: 'Withdraw',
};
const EFFECT_ICONS = { erased: 'trash-outline', kept: 'book-outline', once: 'gift-outline' };

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const deletion = useDeleteAccount();
  const online = useOnline();

  async function erase() {
    const agreed = await confirm({
      icon: 'trash-outline',
      title: t('account.deletion.ask'),
      text: t('account.deletion.askText'),
      action: t('account.deletion.confirm'),
      cancel: t('account.deletion.keep'),
      danger: true,
    });
    // A refusal shows from `deletion.error`.
    if (agreed)
      deletion.mutateAsync().then(
        () => toast(t('account.deletion.done')),
        () => {},
      );
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        preview.data && (
          <>
            <ErrorNotice error={deletion.error} />
            <Button
              kind="danger"
              title={t('account.deletion.action')}
              busy={deletion.isPending}
              disabled={!online || preview.data.open.length > 0}
              onPress={erase}
            />
          </>
        )
      }
    >
      <QueryState query={preview}>{(data) => <Consequences {...data} />}</QueryState>
    </Screen>
  );
}

function Consequences({ open, clearedPoints, pendingPoints, balanceAed }) {
  const { t } = useTranslation();
  const pointsRow = (name, points) => (
    <FigureRow
      label={t(`account.deletion.${name}`)}
      detail={points > 0 && t('account.deletion.worth', { amount: pointsToAed(points) })}
      value={formatPoints(Math.max(0, points))}
      color="points"
    />
  );
  return (
    <>
      {open.length > 0 && (
        <Notice icon="time" title={t('account.deletion.notYet')} text={t('errors.account_in_use')}>
          {open.map((kind) => (
            <ListRow
              key={kind}
              title={t(`account.deletion.open.${kind}`)}
              onPress={() => openScreen(OBSTACLE_SCREENS[kind])}
            />
          ))}
        </Notice>
      )}
      <SectionTitle title={t('account.deletion.lost')} />
      <Card>
        {pointsRow('cleared', clearedPoints)}
        {pointsRow('pending', pendingPoints)}
        <FigureRow label={t('account.deletion.credit')} value={formatAed(balanceAed)} />
      </Card>
      <Card>
        {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
          <ListRow
            key={effect}
            icon={icon}
            tone="neutral"
            title={t(`account.deletion.${effect}`)}
            detail={t(`account.deletion.${effect}Text`)}
          />
        ))}
      </Card>
    </>
  );
}
