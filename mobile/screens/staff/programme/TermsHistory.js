import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Pill, Row, Text } from '../../../components';
import { space } from '../../../theme';
import { DecisionButton } from '../queue/decisions';
import { person } from '../queue/people';
import { Hint } from '../reports/figures';
import { Differences } from './Differences';
import { withdrawDecision } from './publishing';

const TONES = { in_force: 'good', scheduled: 'brand', past: 'neutral', withdrawn: 'neutral' };

function Version({ terms, before }) {
  const { t } = useTranslation();
  const { status, publishedAt, publishedByName: name, publishedByPhone: phone } = terms;
  return (
    <Card role="article" edge={TONES[status]} padding={14} gap={space.sm}>
      <Row wrap justify="space-between" gap={space.xs}>
        <Text bold>{t(`staff.terms.${publishedAt ? 'from' : 'first'}`, terms)}</Text>
        <Pill tone={TONES[status]} label={t(`staff.terms.statuses.${status}`)} />
      </Row>
      {publishedAt && (
        <>
          <Hint>
            {t('staff.terms.publishedBy', { who: person(t, { name, phone }).title, publishedAt })}
          </Hint>
          <Differences from={before} to={terms} />
        </>
      )}
      {status === 'scheduled' && <DecisionButton decision={withdrawDecision(t, terms)} />}
    </Card>
  );
}

/** The terms to come and those in force, and on request the rest. `versions` are latest first. */
export function TermsHistory({ versions }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const isShown = ({ status }) => showsAll || ['scheduled', 'in_force'].includes(status);
  const before = (index) => versions.slice(index + 1).find(({ status }) => status !== 'withdrawn');
  return (
    <>
      {versions.map(
        (terms, index) =>
          isShown(terms) && <Version key={terms.id} terms={terms} before={before(index)} />,
      )}
      {!versions.every(isShown) && (
        <Button
          small
          kind="plain"
          title={t('staff.terms.earlier')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
