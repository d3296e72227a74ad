import { useTranslation } from 'react-i18next';
import { useEntry } from '../../../api/rewards';
import { Button, Card, Icon, Notice, Row, Sheet, Text, TierBadge } from '../../../components';
import { entryWords } from '../../../components/rewards/entries';
import { openReceipt } from '../../../components/rewards/open';
import { formatPoints } from '../../../utils/format';
import { PerkList } from '../PerkList';

/** A drop, said plainly: what caused it, what applies now, and the way back. */
export function Drop({ standing: { tier, lifetimePoints }, tierChange, terms, onClose }) {
  const { t } = useTranslation();
  const { fromTier, change, stoppedWithdrawals } = tierChange;
  const { data: cause } = useEntry(change.entryId);
  const threshold = terms.tiers[fromTier].fromPoints;

  function showReceipt() {
    onClose();
    openReceipt({ id: change.entryId });
  }

  return (
    <Sheet
      title={t('rewards.drop.title', { tier })}
      onClose={onClose}
      footer={
        <>
          <Button testID="close-news" title={t('rewards.drop.close')} onPress={onClose} />
          <Button kind="plain" title={t('rewards.drop.receipt')} onPress={showReceipt} />
        </>
      }
    >
      <Row justify="center">
        <TierBadge tier={fromTier} size={48} muted />
        <Icon name="arrow-forward" color="quiet" />
        <TierBadge tier={tier} size={72} />
      </Row>
      <Text>{t('rewards.drop.text', { tier: fromTier, points: lifetimePoints, threshold })}</Text>
      <Text bold>
        {t('rewards.drop.wayBack', { tier: fromTier, points: threshold - lifetimePoints })}
      </Text>
      {cause?.type === 'reversal' && (
        <Notice
          tone="neutral"
          icon="arrow-undo"
          title={entryWords(t, cause, 'title') + t('common.separator') + formatPoints(cause.points)}
          text={entryWords(t, cause, 'text')}
        />
      )}
      {stoppedWithdrawals.map((withdrawal, index) => (
        <Notice
          key={index}
          tone="neutral"
          icon="business"
          text={t('rewards.drop.withdrawalStopped', { ...withdrawal })}
        />
      ))}
      <Card>
        <PerkList terms={terms} tier={tier} />
      </Card>
    </Sheet>
  );
}
