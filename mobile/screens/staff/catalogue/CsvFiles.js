import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { MAX_IMPORT_MB } from '../../../../rules/forms/catalogue.js';
import { HOUR_MS, dubaiTime } from '../../../../rules/time.js';
import { ApiError } from '../../../api/client';
import { useOnline } from '../../../api/connection';
import { importCsv, readCsv } from '../../../api/staff';
import {
  Button,
  ErrorNotice,
  ListRow,
  Notice,
  ProgressBar,
  Text,
  toast,
} from '../../../components';
import { pickFile, saveFile } from '../../../device/files';
import { errorText } from '../../../i18n/errorText';
import { serverNow } from '../../../stores/clock';
import { isolate, ltr } from '../../../utils/format';
import { Panel, Split, TabPage } from '../frame/layout';

const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 2 ** 20;

const IMPORT = { mutationKey: ['import'] };
const usePercent = create(() => 0);
const setPercent = (percent) => usePercent.setState(percent);

/** The latest import is read from the cache, because it goes on while another tab is shown. */
function useImport() {
  const { mutate } = useMutation({
    ...IMPORT,
    gcTime: HOUR_MS,
    mutationFn({ size, body }) {
      if (size > MAX_IMPORT_BYTES) throw new ApiError({ code: 'too_large' });
      setPercent(0);
      return importCsv(body, setPercent);
    },
  });
  const { status, data, error, variables } = useMutationState({ filters: IMPORT }).at(-1) ?? {};
  const percent = usePercent();
  return { mutate, isPending: status === 'pending', percent, data, error, file: variables };
}

function Problem({ problem }) {
  const { t } = useTranslation();
  const { row, column, value } = problem;
  const place = [
    row && t('staff.csv.row', { row }),
    column && ltr(column),
    value && isolate(value),
  ];
  return (
    <ListRow
      title={place.filter(Boolean).join(t('common.separator'))}
      detail={errorText(problem)}
    />
  );
}

function Import() {
  const { t } = useTranslation();
  const online = useOnline();
  const { mutate, isPending, percent, data, error, file } = useImport();

  async function choose() {
    const picked = await pickFile();
    if (picked) mutate(picked);
  }

  return (
    <Panel title={t('staff.csv.import')}>
      <Text color="quiet">{t('staff.csv.importHint', { megabytes: MAX_IMPORT_MB })}</Text>
      <Button
        small
        icon="cloud-upload-outline"
        title={t('staff.csv.choose')}
        busy={isPending}
        disabled={!online}
        onPress={choose}
      />
      {isPending && <ProgressBar value={percent / 100} label={t('staff.csv.importing')} />}
      {data && (
        <Notice
          tone="good"
          role="status"
          title={isolate(file.name)}
          text={t('staff.csv.imported', { replace: data })}
        >
          {data.ignoredColumns && (
            <Text>{t('staff.csv.ignored', { columns: data.ignoredColumns.join(', ') })}</Text>
          )}
        </Notice>
      )}
      {error && <ErrorNotice error={error} title={isolate(file.name)} />}
      {error?.details?.map((problem, index) => (
        <Problem key={index} problem={problem} />
      ))}
    </Panel>
  );
}

function Download({ name }) {
  const { t } = useTranslation();
  const online = useOnline();
  const download = useMutation({
    async mutationFn() {
      const stamp = dubaiTime(serverNow()).replace(/[T:]/g, '-');
      const saved = await saveFile(
        `products-${name}-${stamp}.csv`,
        'text/csv',
        await readCsv(name),
      );
      if (saved) toast(t('common.saved'));
    },
  });
  return (
    <>
      <Button
        small
        kind="secondary"
        icon="download-outline"
        title={t(`staff.csv.${name}`)}
        busy={download.isPending}
        disabled={!online}
        onPress={download.mutate}
      />
      <ErrorNotice error={download.error} />
    </>
  );
}

export function CsvFiles() {
  const { t } = useTranslation();
  return (
    <TabPage>
      <Split>
        <Import />
        <Panel title={t('staff.csv.download')}>
          <Text color="quiet">{t('staff.csv.downloadHint')}</Text>
          <Download name="export" />
          <Download name="template" />
        </Panel>
      </Split>
    </TabPage>
  );
}
