import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Pill, Row, Stack, Tappable, Text } from '../../../components';
import { statusTone } from '../../../components/RecordStatus';
import { space } from '../../../theme';
import { useWide } from '../frame/layout';
import { decisionButtons } from './decisions';

const TONES = { running: 'campaign', ended: 'neutral', called_off: 'neutral', hidden: 'neutral' };
const toneOf = (status) => TONES[status] ?? statusTone(status);

export function Status({ status }) {
  const { t } = useTranslation();
  return <Pill tone={toneOf(status)} label={t(`staff.statuses.${status}`)} />;
}

function Cell({ title, detail, color, style }) {
  return (
    <Stack gap={0} style={style}>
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
  const cells = facts.map((fact, index) => (
    <Cell
      key={index}
      {...fact}
      style={wide ? { flex: 1 } : [styles.fact, index === 0 && styles.firstFact]}
    />
  ));
  const buttons = decisions && (wide || decisions.length > 0) && (
    <Row wrap gap={space.sm} justify="flex-end" style={wide && styles.buttons}>
      {decisionButtons(decisions, { style: !wide && styles.button })}
    </Row>
  );
  return (
    <Card role="article" edge={status ? toneOf(status) : undefined} padding={14}>
      <Row>
        <Frame onPress={onPress} style={styles.summary}>
          <Row wrap={!wide} style={styles.line}>
            <Row style={wide ? { flex: start ? 2.4 : 1.2 } : styles.subject}>
              {start}
              <Cell title={title} detail={detail} style={styles.subject} />
            </Row>
            {wide && cells}
            {(wide || Boolean(status)) && (
              <View style={wide && styles.status}>
                {Boolean(status) && <Status status={status} />}
              </View>
            )}
          </Row>
          {!wide && cells.length > 0 && (
            <Row wrap align="flex-start" style={styles.line}>
              {cells}
            </Row>
          )}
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
  line: { rowGap: space.xs },
  subject: { flexGrow: 1, flexShrink: 1 },
  fact: { flexShrink: 1 },
  firstFact: { minWidth: '47%' },
  status: { width: 104 },
  buttons: { width: 280 },
  button: { flexGrow: 1, flexShrink: 1 },
});
