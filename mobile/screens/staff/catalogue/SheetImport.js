import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_MB } from '../../../../rules/forms/catalogue.js';
import { ApiError } from '../../../api/client';
import { useOnline } from '../../../api/connection';
import { importSheet, previewSheet } from '../../../api/imports';
import { Button, ErrorNotice, ListRow, Notice, ProgressBar, Text } from '../../../components';
import { pickFile } from '../../../device/files';
import { errorText } from '../../../i18n/errorText';
import { isolate, ltr } from '../../../utils/format';
import { Panel } from '../frame/layout';
import { ImportPreview } from './ImportPreview';
import { useLastingWork } from './useLastingWork';

// After these, the same file can be checked again as it is.
const PASSING_ERRORS = [
  'import_changed',
  'write_not_done',
  'write_unknown',
  'network',
  'unavailable',
];

/** A file is first previewed, and imported once it has the preview's `plan`. */
function send({ file, plan }, onPercent) {
  if (file.size > MAX_IMPORT_MB * 2 ** 20) throw new ApiError({ code: 'too_large' });
  return plan ? importSheet(file, plan, onPercent) : previewSheet(file, onPercent);
}

function Problem({ problem }) {
  const { t } = useTranslation();
  const { row, column, value, current } = problem;
  const place = [
    row && t('staff.csv.row', { row }),
    column && ltr(column),
    value && isolate(value),
  ];
  return (
    <ListRow
      title={place.filter(Boolean).join(t('common.separator'))}
      detail={[errorText(problem), current && t('staff.csv.current', { current })]
        .filter(Boolean)
        .join(' ')}
    />
  );
}

export function SheetImport() {
  const { t } = useTranslation();
  const online = useOnline();
  const {
    start,
    forget,
    isRunning,
    progress = 0,
    input,
    result,
    error,
  } = useLastingWork('sheet', send);
  const { file, plan } = input ?? {};

  async function choose() {
    const picked = await pickFile();
    if (picked) start({ file: picked });
  }

  if (result?.plan) {
    return (
      <Panel title={t('staff.csv.check')}>
        <ImportPreview
          name={file.name}
          preview={result}
          onImport={() => start({ file, plan: result.plan })}
          onCancel={forget}
        />
      </Panel>
    );
  }
  const doing = t(plan ? 'staff.csv.importing' : 'staff.csv.checking');
  return (
    <Panel title={t('staff.csv.import')}>
      <Text color="quiet">{t('staff.csv.importHint', { megabytes: MAX_IMPORT_MB })}</Text>
      <Button
        small
        commits
        icon="cloud-upload-outline"
        title={isRunning ? doing : t('staff.csv.choose')}
        busy={isRunning}
        disabled={!online}
        onPress={choose}
      />
      {isRunning && <ProgressBar value={progress / 100} label={doing} />}
      {result && (
        <Notice
          tone="good"
          role="status"
          title={isolate(file.name)}
          text={t('staff.csv.imported', { replace: result })}
        />
      )}
      {error && (
        <ErrorNotice error={error} title={isolate(file.name)}>
          {PASSING_ERRORS.includes(error.code) && (
            <Button
              small
              kind="secondary"
              title={t('staff.csv.checkAgain')}
              disabled={!online}
              onPress={() => start({ file })}
            />
          )}
        </ErrorNotice>
      )}
      {error?.details?.map((problem, index) => (
        <Problem key={index} problem={problem} />
      ))}
    </Panel>
  );
}
