import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { instant } from '../../../../rules/forms/fields.js';
import { settingsForm } from '../../../../rules/forms/settings.js';
import { clockForm } from '../../../../rules/forms/staff.js';
import { DAY_MS, dubaiTime } from '../../../../rules/time.js';
import { useRead } from '../../../api/hooks';
import { useShop } from '../../../api/session';
import { QueryState, Row, Text } from '../../../components';
import { DateField, TextField } from '../../../components/forms';
import { serverNow, useNow } from '../../../stores/clock';
import { space } from '../../../theme';
import {
  formatAed,
  formatDateTime,
  formatNumber,
  isolateLines,
  localised,
} from '../../../utils/format';
import { Panel, Split, TabPage } from '../frame/layout';
import { decisionButtons } from '../queue/decisions';

const patch = (data) => ({ method: 'patch', url: '/staff/settings', data });

const ARABIC = { dir: 'rtl', optional: true };

/** The fields that are edited together, each with the props of its TextField. */
const GROUPS = {
  fee: { deliveryFeeAed: { kind: 'amount' } },
  cash: { maxOpenCashOrders: { kind: 'number' } },
  company: {
    legalName: {},
    legalNameAr: ARABIC,
    legalAddress: {},
    legalAddressAr: ARABIC,
    trn: { kind: 'number', optional: true },
  },
  returns: {
    returnInstructionsEn: { multiline: true },
    returnInstructionsAr: { ...ARABIC, multiline: true },
  },
};

function Setting({ name, value, detail, values, decisions }) {
  const { t } = useTranslation();
  return (
    <Panel title={t(`staff.settings.${name}.title`)}>
      {Boolean(value || !detail) && (
        <Text variant="large" bold color={value ? 'link' : 'quiet'}>
          {value || t('staff.settings.unset')}
        </Text>
      )}
      {Boolean(detail) && <Text>{isolateLines(detail)}</Text>}
      <Text color="quiet">{t(`staff.settings.${name}.text`, values)}</Text>
      <Row wrap gap={space.sm}>
        {decisionButtons(decisions, { style: { flexShrink: 1 } })}
      </Row>
    </Panel>
  );
}

function TypedSetting({ name, settings, ...shown }) {
  const { t } = useTranslation();
  const fields = Object.entries(GROUPS[name]);
  const change = {
    label: t(`staff.settings.${name}.change`),
    quiet: true,
    ask: {
      action: t('common.save'),
      schema: settingsForm,
      initialValues: Object.fromEntries(fields.map(([key]) => [key, String(settings[key] ?? '')])),
      editing: settings,
      fields: (form) =>
        fields.map(([key, props]) => (
          <TextField
            key={key}
            {...props}
            form={form}
            name={key}
            label={t(`staff.settings.fields.${key}`)}
          />
        )),
    },
    request: patch,
  };
  return <Setting name={name} decisions={[change]} {...shown} />;
}

// Ending the period is a decision of its own, so a slip in the date must not do it.
const launchForm = z.object({
  launchPeriodEndsAt: instant.refine((end) => end > serverNow(), 'launch_end_past'),
});

function LaunchPeriod({ settings }) {
  const { t } = useTranslation();
  const end = settings.launchPeriodEndsAt;
  const now = useNow();
  const running = end && now < new Date(end);
  const change = {
    label: t('staff.settings.launch.change'),
    quiet: true,
    ask: {
      action: t('common.save'),
      schema: launchForm,
      initialValues: { launchPeriodEndsAt: end ? dubaiTime(end) : '' },
      editing: settings,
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
  const { t } = useTranslation();
  const isDemo = Boolean(useShop().data?.demo);
  return (
    <TabPage>
      <QueryState query={useRead('/staff/settings')}>
        {(settings) => (
          <Split>
            <>
              <TypedSetting
                name="fee"
                settings={settings}
                value={formatAed(settings.deliveryFeeAed)}
              />
              <LaunchPeriod settings={settings} />
              <TypedSetting
                name="cash"
                settings={settings}
                value={formatNumber(settings.maxOpenCashOrders)}
              />
            </>
            <>
              <TypedSetting
                name="company"
                settings={settings}
                value={localised(settings, 'legalName')}
                detail={[
                  localised(settings, 'legalAddress'),
                  settings.trn && t('support.pages.trn', settings),
                ]
                  .filter(Boolean)
                  .join('\n')}
              />
              <TypedSetting
                name="returns"
                settings={settings}
                detail={localised(settings, 'returnInstructions')}
              />
              {isDemo && <DemoClock />}
            </>
          </Split>
        )}
      </QueryState>
    </TabPage>
  );
}
