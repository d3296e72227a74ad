import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { synonymsForm } from '../../../../rules/forms/catalogue.js';
import { useOnline } from '../../../api/connection';
import { itemsOf, useRead } from '../../../api/hooks';
import { staffUrl } from '../../../api/staff';
import { Button, ListRow, QueryState, RoundButton, Row, Text } from '../../../components';
import { TextField } from '../../../components/forms';
import { space } from '../../../theme';
import { isolate } from '../../../utils/format';
import { SearchField } from '../../catalogue/SearchBox';
import { Panel, Split, TabPage } from '../frame/layout';
import { useDecisions } from '../queue/DecisionProvider';
import { DecisionButton } from '../queue/decisions';

const SHOWN_AT_ONCE = 15;

const askWords = (t, { words = [], alsoFinds = [] }, editing) => ({
  action: t('common.save'),
  schema: synonymsForm,
  initialValues: { words: words.join(', '), alsoFinds: alsoFinds.join(', ') },
  editing,
  fields: (form) =>
    ['words', 'alsoFinds'].map((name) => (
      <TextField
        key={name}
        {...{ form, name }}
        multiline
        autoCapitalize="none"
        optional={name === 'alsoFinds'}
        label={t(`staff.synonyms.${name}`)}
        hint={t(`staff.synonyms.${name}Hint`)}
      />
    )),
});

const adding = (t, words) => ({
  label: t('staff.synonyms.add'),
  ask: askWords(t, { words }),
  request: (data) => ({ url: '/staff/synonyms', data }),
});

function IconDecision({ icon, decision }) {
  const { decide } = useDecisions();
  return (
    <RoundButton
      icon={icon}
      label={decision.label}
      disabled={!useOnline()}
      onPress={() => decide(decision)}
    />
  );
}

function Misses() {
  const { t } = useTranslation();
  const query = useRead('/staff/search/misses', { select: itemsOf });
  const row = ({ query: text, searches, lastOn }) => (
    <ListRow
      key={text}
      role="article"
      title={isolate(text)}
      detail={t('staff.misses.detail', { searches, lastOn })}
      end={<IconDecision icon="add" decision={adding(t, [text, ''])} />}
    />
  );
  return (
    <Panel title={t('staff.misses.title')}>
      <Text color="quiet">{t('staff.misses.hint')}</Text>
      <QueryState query={query}>
        {(misses) => (misses.length > 0 ? misses.map(row) : <Text>{t('staff.misses.none')}</Text>)}
      </QueryState>
    </Panel>
  );
}

function Group({ group }) {
  const { t } = useTranslation();
  const listed = (words) => words.map((word) => isolate(word)).join(t('common.comma'));
  const url = staffUrl('synonyms', group.id);
  const edit = {
    label: t('staff.synonyms.edit'),
    ask: askWords(t, group, group),
    request: (data) => ({ method: 'patch', url, data }),
  };
  const remove = {
    label: t('staff.synonyms.remove'),
    danger: true,
    ask: { text: listed(group.words) },
    request: () => ({ method: 'delete', url }),
  };
  return (
    <ListRow
      role="article"
      title={listed(group.words)}
      detail={
        group.alsoFinds.length > 0 && `${t('staff.synonyms.alsoFinds')}: ${listed(group.alsoFinds)}`
      }
      tag={
        <Row gap={space.xs}>
          <IconDecision icon="pencil" decision={edit} />
          <IconDecision icon="trash-outline" decision={remove} />
        </Row>
      }
    />
  );
}

function Synonyms() {
  const { t } = useTranslation();
  const query = useRead('/staff/synonyms', { select: itemsOf });
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const hasTyped = ({ words, alsoFinds }) =>
    [...words, ...alsoFinds].join().toLowerCase().includes(typed.trim().toLowerCase());
  const groups = query.data?.filter(hasTyped) ?? [];
  return (
    <Panel
      title={t('staff.synonyms.title')}
      end={<DecisionButton icon="add" decision={adding(t)} />}
    >
      <SearchField
        outlined
        value={typed}
        onChangeText={setTyped}
        aria-label={t('staff.synonyms.find')}
        placeholder={t('staff.synonyms.find')}
      />
      <QueryState query={query}>
        {() =>
          groups.length > 0 ? (
            groups.slice(0, shown).map((group) => <Group key={group.id} group={group} />)
          ) : (
            <Text>{t('staff.noMatch')}</Text>
          )
        }
      </QueryState>
      {groups.length > shown && (
        <Button
          small
          kind="plain"
          title={t('staff.synonyms.more')}
          onPress={() => setShown(shown + 4 * SHOWN_AT_ONCE)}
        />
      )}
    </Panel>
  );
}

export function SearchTab() {
  return (
    <TabPage>
      <Split>
        <Misses />
        <Synonyms />
      </Split>
    </TabPage>
  );
}
