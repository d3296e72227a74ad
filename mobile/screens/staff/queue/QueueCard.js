import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Pill, Row, Stack, Tappable, Text } from '../../../components';
import { statusTone } from '../../../components/RecordStatus';
import { space } from '../../../theme';
import { useWide } from '../frame/layout';
import { decisionButtons } from './decisions';

const TONES = { running: 'campaign', ended: 'neutral', hidden: 'neutral', onSale: 'good' };
const toneOf = (status) => TONES[status] ?? statusTone(status);

export function Status({ status }) {
  const { t } = useTranslation();
  return <Pill tone={toneOf(status)} label={t(`staff.statuses.${status}`)} />;
}

function Cell({ title, detail, color, share = 1 }) {
  return (
    <Stack gap={0} style={{ flex: share }}>
      <Text bold color={color} numberOfLines={2}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="quiet" numberOfLines={2}>
          {detail}
        </Text>
      )}
    </Stack>
  );
}

/** A record as a card on a phone, and as a table's row in a wide window. `facts` are its cells. */
export function QueueCard({
  start,
  title,
  detail,
  facts = [],
  status,
  decisions,
  onPress,
  children,
}) {
  const wide = useWide();
  const Frame = onPress ? Tappable : View;
  const cells = facts.map((fact, index) => <Cell key={index} {...fact} />);
  const buttons = decisions && (wide || decisions.length > 0) && (
    <Row wrap gap={space.sm} justify="flex-end" style={wide && styles.buttons}>
      {decisionButtons(decisions, { style: !wide && styles.button })}
    </Row>
  );
  return (
    <Card role="article" edge={status ? toneOf(status) : undefined} padding={14}>
      <Row>
        <Frame onPress={onPress} style={styles.summary}>
          <Row>
            {start}
            <Cell title={title} detail={detail} share={start ? 2 : 1.2} />
            {wide && cells}
            {Boolean(status) && (
              <View style={wide && styles.status}>
                <Status status={status} />
              </View>
            )}
          </Row>
          {!wide && cells.length > 0 && <Row align="flex-start">{cells}</Row>}
        </Frame>
        {wide && buttons}
      </Row>
      {children}
      {!wide && buttons}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: space.sm },
  status: { width: 104 },
  buttons: { width: 280 },
  button: { flexGrow: 1 },
});
