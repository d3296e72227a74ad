import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshQueries } from '../../../api/cache';
import { useOnline } from '../../../api/connection';
import { addNamedPicture } from '../../../api/imports';
import { Button, Notice, ProgressBar, Stack, Text } from '../../../components';
import { onFilesDropped } from '../../../device/fileDrops';
import { pickPictureFiles } from '../../../device/pictureFiles';
import { errorText } from '../../../i18n/errorText';
import { isolate } from '../../../utils/format';
import { Panel } from '../frame/layout';
import { useLastingWork } from './useLastingWork';

const stem = ({ name }) => name.replace(/\.\w+$/, '');

/** By name, so that KT-1.jpg leads KT-1-2.jpg. It gives the files that failed, by the error's code. */
async function addAll({ files, stop }, report) {
  const failures = {};
  let added = 0;
  const inOrder = [...files].sort((a, b) =>
    stem(a).localeCompare(stem(b), 'en', { numeric: true }),
  );
  for (const [at, file] of inOrder.entries()) {
    report(at);
    try {
      if (stop.signal.aborted)
        throw Object.assign(new Error('Stopped'), { code: 'picture_stopped' });
      await addNamedPicture(file);
      added++;
    } catch (error) {
      if (error.code === 'not_signed_in') stop.abort();
      (failures[error.code] ??= { error, files: [] }).files.push(file);
    }
  }
  refreshQueries();
  return { added, failures: Object.values(failures) };
}

export function PictureImport() {
  const { t } = useTranslation();
  const online = useOnline();
  const { start, isRunning, progress = 0, input, result } = useLastingWork('pictures', addAll);
  const add = (files) => files.length > 0 && start({ files, stop: new AbortController() });
  const takesDrops = useIsFocused() && online;
  useEffect(() => (takesDrops ? onFilesDropped((files) => isRunning || add(files)) : undefined));

  const left = result?.failures.flatMap(({ files }) => files) ?? [];
  const sending =
    isRunning && t('staff.pictures.sending', { position: progress + 1, total: input.files.length });
  return (
    <Panel title={t('staff.pictures.title')}>
      <Text color="quiet">{t('staff.pictures.hint')}</Text>
      {isRunning ? (
        <>
          <ProgressBar value={progress / input.files.length} label={sending} />
          <Text>{sending}</Text>
          <Button
            small
            kind="secondary"
            title={t('staff.pictures.stop')}
            onPress={() => input.stop.abort()}
          />
        </>
      ) : (
        <Button
          small
          icon="images-outline"
          title={t('staff.pictures.choose')}
          disabled={!online}
          onPress={() => pickPictureFiles().then(add)}
        />
      )}
      {result && (
        <Notice
          tone={result.added > 0 ? 'good' : 'brand'}
          role="status"
          text={t('staff.pictures.added', { added: result.added, total: input.files.length })}
        />
      )}
      {result?.failures.map(({ error, files }) => (
        <Stack key={error.code} gap={2}>
          <Text bold color="bad">
            {errorText(error)}
          </Text>
          <Text selectable>{files.map(({ name }) => isolate(name)).join('\n')}</Text>
        </Stack>
      ))}
      {left.length > 0 && (
        <Button
          small
          kind="secondary"
          icon="refresh"
          title={t('staff.pictures.retry')}
          disabled={!online}
          onPress={() => add(left)}
        />
      )}
    </Panel>
  );
}
