import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { useOnline } from '../../../api/connection';
import { Button, ErrorNotice, toast } from '../../../components';
import { saveFile } from '../../../device/files';

/** Saves the CSV at `path` as `name`.csv. */
export function DownloadButton({ path, params, name, ...button }) {
  const { t } = useTranslation();
  const online = useOnline();
  const download = useMutation({
    async mutationFn() {
      const bytes = await api.get(path, { params, responseType: 'arraybuffer', timeout: 0 });
      if (await saveFile(`${name}.csv`, 'text/csv', bytes)) toast(t('common.saved'));
    },
  });
  return (
    <>
      <Button
        small
        kind="secondary"
        icon="download-outline"
        busy={download.isPending}
        disabled={!online}
        onPress={download.mutate}
        {...button}
      />
      <ErrorNotice error={download.error} />
    </>
  );
}
