import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '../../../components';
import { space } from '../../../theme';
import { PerkList } from '../PerkList';
import { Crest } from './Crest';
import { Panel, Stage } from './Stage';
import { TierTrail } from './TierTrail';

export function Promotion({ standing: { tier, lifetimePoints }, tierChange, terms, onClose }) {
  const { t } = useTranslation();
  const title = t('rewards.rise.title', { tier });
  return (
    <Stage
      tier={tier}
      label={title}
      onClose={onClose}
      footer={
        <Button
          testID="close-news"
          kind="light"
          title={t('rewards.rise.close')}
          onPress={onClose}
        />
      }
    >
      <Crest burst tier={tier} />
      <Stack gap={space.xs}>
        <Text variant="figure" role="heading" color="onPrimary" align="center">
          {title}
        </Text>
        <Text color="onPrimary" align="center">
          {t('rewards.rise.text', { points: lifetimePoints, context: tierChange.change.cause })}
        </Text>
      </Stack>
      <Panel>
        <PerkList onGradient terms={terms} tier={tier} />
      </Panel>
      <TierTrail terms={terms} points={lifetimePoints} />
    </Stage>
  );
}
