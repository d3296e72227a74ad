import { useTranslation } from 'react-i18next';
import { QueryState, Row, Screen } from '../../../components';
import { space } from '../../../theme';
import { useWide } from '../frame/layout';
import { decisionButtons } from './decisions';

/** One record in full, above its decisions. `title`, `decisions` and `children` are given it. */
export function RecordScreen({ query, title, decisions, children }) {
  const { t } = useTranslation();
  const wide = useWide();
  const record = query.data;
  const open = record ? decisions(record) : [];
  return (
    <Screen
      gradient
      wide
      refreshable
      title={record ? title(record) : t('staff.title')}
      footer={
        open.length > 0 && (
          <Row wrap gap={space.sm} justify="flex-end">
            {decisionButtons(open, { style: !wide && { flexGrow: 1, flexShrink: 1 } })}
          </Row>
        )
      }
    >
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
