import { useTranslation } from 'react-i18next';
import { dubaiTime } from '../../../../rules/time.js';
import { Text } from '../../../components';
import { useNow } from '../../../stores/clock';
import { DownloadButton } from '../frame/DownloadButton';
import { Panel, Split, TabPage } from '../frame/layout';
import { PictureImport } from './PictureImport';
import { SheetImport } from './SheetImport';

export function ImportTab() {
  const { t } = useTranslation();
  const stamp = dubaiTime(useNow()).replace(/[T:]/g, '-');
  return (
    <TabPage>
      <Split>
        <SheetImport />
        <>
          <Panel title={t('staff.csv.download')}>
            <Text color="quiet">{t('staff.csv.downloadHint')}</Text>
            {['export', 'template'].map((kind) => (
              <DownloadButton
                key={kind}
                title={t(`staff.csv.${kind}`)}
                path={`/staff/products/${kind}`}
                name={`products-${kind}-${stamp}`}
              />
            ))}
          </Panel>
          <PictureImport />
        </>
      </Split>
    </TabPage>
  );
}
