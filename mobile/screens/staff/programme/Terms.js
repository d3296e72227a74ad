import { useTranslation } from 'react-i18next';
import { fieldProblems } from '../../../../rules/forms/fields.js';
import { termsForm } from '../../../../rules/forms/terms.js';
import { changesBetween } from '../../../../rules/terms-changes.js';
import { mergeTerms } from '../../../../rules/terms.js';
import { useRead } from '../../../api/hooks';
import { useReplay } from '../../../api/reports';
import { LIVE } from '../../../api/staff';
import { Button, Notice, QueryState, Row } from '../../../components';
import { useForm } from '../../../components/forms';
import { useAfterPause } from '../../../hooks/useAfterPause';
import { errorText } from '../../../i18n/errorText';
import { space } from '../../../theme';
import { Panel, Split, TabPage, useWide } from '../frame/layout';
import { DecisionButton } from '../queue/decisions';
import { Differences } from './Differences';
import { publishDecision } from './publishing';
import { Replay } from './Replay';
import { Suggestion } from './Suggestion';
import { TermsFields } from './TermsFields';
import { TermsHistory } from './TermsHistory';
import { figureLabel } from './wording';

const asTyped = (terms) =>
  JSON.parse(JSON.stringify(mergeTerms(terms)), (_, value) =>
    typeof value === 'number' ? String(value) : value,
  );

const inOrder = (milestones) => [...milestones].sort((a, b) => a.orders - b.orders);

function Editor({ terms, versions, suggestedMilestones }) {
  const { t } = useTranslation();
  const wide = useWide();
  const form = useForm({
    schema: termsForm,
    initialValues: asTyped(terms),
    draft: '/staff/terms',
    guard: false,
  });
  const { data, error } = termsForm.safeParse(form.values);
  const draft = data && { ...data, milestones: inOrder(data.milestones) };
  const changes = draft && changesBetween(terms, draft);

  const typed = JSON.stringify(changes ?? null);
  const tried = useAfterPause(typed);
  const replay = useReplay(terms, JSON.parse(tried), { enabled: tried !== 'null' });

  const timeline = versions.filter(({ status }) => status !== 'withdrawn');
  const isSuggested = !changesBetween(terms, { ...terms, milestones: suggestedMilestones })
    .milestones;

  return (
    <Split>
      <>
        <TermsHistory versions={versions} />
        <Panel title={t('staff.terms.draft')}>
          <TermsFields form={form} />
        </Panel>
        <Panel title={t('staff.terms.differences')}>
          {draft && <Differences from={terms} to={draft} />}
          {fieldProblems(error?.issues ?? []).map((problem) => (
            <Notice
              key={problem.field}
              tone="bad"
              title={figureLabel(t, problem.field)}
              text={errorText(problem)}
            />
          ))}
          {form.dirty && (
            <Row wrap gap={space.sm} justify="flex-end">
              <Button small kind="plain" title={t('staff.terms.discard')} onPress={form.reset} />
              {draft && Object.keys(changes).length > 0 && (
                <DecisionButton
                  style={wide ? { minWidth: 120 } : { flexGrow: 1 }}
                  decision={publishDecision(t, timeline, changes, form.reset)}
                />
              )}
            </Row>
          )}
        </Panel>
        {!isSuggested && (
          <Suggestion
            terms={terms}
            milestones={suggestedMilestones}
            mayReplay={!replay.query.isFetching}
            onUse={() => form.set('milestones', suggestedMilestones)}
          />
        )}
      </>
      <Replay {...replay} isBehind={!draft || typed !== tried} />
    </Split>
  );
}

export function Terms() {
  return (
    <TabPage>
      <QueryState query={useRead('/staff/terms', LIVE)}>
        {({ items: versions, suggestedMilestones }) => {
          const terms = versions.find(({ status }) => status === 'in_force');
          return <Editor key={terms.id} {...{ terms, versions, suggestedMilestones }} />;
        }}
      </QueryState>
    </TabPage>
  );
}
