import { useTranslation } from 'react-i18next';
import { settingsForm } from '../../../../rules/forms/rewards.js';
import { clockForm } from '../../../../rules/forms/staff.js';
import { BONUS_POINTS } from '../../../../rules/points.js';
import { DAY_MS, dubaiTime } from '../../../../rules/time.js';
import { useRead } from '../../../api/hooks';
import { useShop } from '../../../api/session';
import { QueryState, Row, Text } from '../../../components';
import { DateField, TextField } from '../../../components/forms';
import { serverNow, useNow } from '../../../stores/clock';
import { space } from '../../../theme';
import { formatAed, formatDateTime } from '../../../utils/format';
import { Panel, Split, TabPage } from '../frame/layout';
import { decisionButtons } from '../queue/decisions';

const patch = (data) => ({ method: 'patch', url: '/staff/settings', data });

function Setting({ name, value, values, decisions }) {
  const { t } = useTranslation();
  return (
    <Panel title={t(`staff.settings.${name}.title`)}>
      <Text variant="large" bold color="link">
        {value}
      </Text>
      <Text color="quiet">{t(`staff.settings.${name}.text`, values)}</Text>
      <Row wrap gap={space.sm}>
        {decisionButtons(decisions, { style: { flexShrink: 1 } })}
      </Row>
    </Panel>
  );
}

function DeliveryFee({ deliveryFeeAed }) {
  const { t } = useTranslation();
  const change = {
    label: t('staff.settings.fee.change'),
    quiet: true,
    ask: {
      action: t('common.save'),
      schema: settingsForm,
      initialValues: { deliveryFeeAed },
      fields: (form) => (
        <TextField
          form={form}
          name="deliveryFeeAed"
          kind="amount"
          label={t('staff.settings.fee.label')}
        />
      ),
    },
    request: patch,
  };
  return <Setting name="fee" value={formatAed(deliveryFeeAed)} decisions={[change]} />;
}

function LaunchPeriod({ launchPeriodEndsAt: end }) {
  const { t } = useTranslation();
  const now = useNow();
  const running = end && now < new Date(end);
  const change = {
    label: t('staff.settings.launch.change'),
    quiet: true,
    ask: {
      action: t('common.save'),
      schema: settingsForm,
      initialValues: { launchPeriodEndsAt: end ? dubaiTime(end) : '' },
      fields: (form) => (
        <DateField
          form={form}
          name="launchPeriodEndsAt"
          withTime
          label={t('staff.campaigns.ends')}
        />
      ),
    },
    request: patch,
  };
  const stop = {
    label: t('staff.campaigns.end'),
    subject: t('staff.settings.launch.title'),
    danger: true,
    ask: { text: t('staff.settings.launch.askEnd') },
    request: () => patch({ launchPeriodEndsAt: null }),
  };
  return (
    <Setting
      name="launch"
      value={running ? t('staff.settings.launch.until', { end }) : t('staff.settings.launch.none')}
      values={{ points: BONUS_POINTS.signup }}
      decisions={running ? [change, stop] : [change]}
    />
  );
}

function DemoClock() {
  const { t } = useTranslation();
  const advance = {
    label: t('staff.settings.clock.advance'),
    quiet: true,
    ask: {
      schema: clockForm,
      initialValues: { days: '7' },
      fields: (form) => (
        <TextField form={form} name="days" kind="number" label={t('staff.settings.clock.days')} />
      ),
    },
    request: ({ days }) => ({
      url: '/demo/clock',
      data: { advanceSeconds: (days * DAY_MS) / 1000 },
    }),
    done: () => t('staff.settings.clock.moved', { now: serverNow() }),
  };
  return <Setting name="clock" value={formatDateTime(useNow())} decisions={[advance]} />;
}

export function Settings() {
  const isDemo = Boolean(useShop().data?.demo);
  return (
    <TabPage>
      <QueryState query={useRead('/staff/settings')}>
        {(settings) => (
          <Split>
            <>
              <DeliveryFee {...settings} />
              {isDemo && <DemoClock />}
            </>
            <LaunchPeriod {...settings} />
          </Split>
        )}
      </QueryState>
    </TabPage>
  );
}
