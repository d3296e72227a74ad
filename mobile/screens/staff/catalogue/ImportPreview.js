import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../api/connection';
import { Button, Divider, FigureRow, Notice, Row, Stack, Text } from '../../../components';
import { space } from '../../../theme';
import { formatAed, formatNumber, isolate, localised } from '../../../utils/format';

const columnName = (t, column) => t(`staff.csv.columns.${column}`);

function Change({ column, from, to }) {
  const { t } = useTranslation();
  const shown = (cell) => {
    if (!cell) return t('staff.csv.emptyCell');
    return column === 'active'
      ? t(`staff.csv.active.${cell}`)
      : cell.replaceAll('\n', t('common.comma'));
  };
  return (
    <Text>
      {t('staff.csv.change', { name: columnName(t, column), from: shown(from), to: shown(to) })}
    </Text>
  );
}

function Rows({ title, rows, total, children }) {
  const { t } = useTranslation();
  if (total === 0) return null;
  return (
    <>
      <Divider />
      <Text variant="large" bold role="heading" aria-level={3}>
        {title}
      </Text>
      {rows.map((row) => (
        <Stack key={row.row} gap={2}>
          <Text bold numberOfLines={1}>
            {isolate(localised(row, 'title'))}
          </Text>
          <Text variant="caption" color="quiet">
            {[t('staff.csv.row', { row: row.row }), isolate(row.sku), formatAed(row.priceAed)].join(
              t('common.separator'),
            )}
          </Text>
          {children?.(row)}
        </Stack>
      ))}
      {total > rows.length && (
        <Text color="quiet">{t('staff.csv.more', { more: total - rows.length })}</Text>
      )}
    </>
  );
}

/** What a file would add and change, and the way to agree to just that. */
export function ImportPreview({ name, preview, onImport, onCancel }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { created, updated, unchanged, changedColumns, ignoredColumns, onSaleWithoutPicture } =
    preview;
  const hasWork = created + updated > 0;
  const columns = changedColumns
    .map(({ column, rows }) => `${columnName(t, column)} (${formatNumber(rows)})`)
    .join(t('common.comma'));
  return (
    <>
      <Text color="quiet">
        {t(hasWork ? 'staff.csv.notYet' : 'staff.csv.nothingToDo', { name })}
      </Text>
      <FigureRow label={t('staff.csv.toAdd')} value={formatNumber(created)} />
      <FigureRow label={t('staff.csv.toChange')} value={formatNumber(updated)} detail={columns} />
      <FigureRow label={t('staff.csv.unchanged')} value={formatNumber(unchanged)} />
      {onSaleWithoutPicture > 0 && (
        <Notice
          icon="image-outline"
          text={t('staff.csv.noPictures', { products: onSaleWithoutPicture })}
        />
      )}
      {ignoredColumns && (
        <Notice text={t('staff.csv.ignored', { columns: ignoredColumns.join(', ') })} />
      )}
      <Row wrap gap={space.sm}>
        {hasWork && (
          <Button
            small
            grow
            commits={preview.plan}
            title={t('staff.csv.apply')}
            disabled={!online}
            onPress={onImport}
          />
        )}
        <Button
          small
          grow
          kind="secondary"
          title={t(hasWork ? 'common.notNow' : 'common.close')}
          onPress={onCancel}
        />
      </Row>
      <Rows title={t('staff.csv.toChange')} rows={preview.changed} total={updated}>
        {({ cells }) => cells.map((cell) => <Change key={cell.column} {...cell} />)}
      </Rows>
      <Rows title={t('staff.csv.toAdd')} rows={preview.added} total={created} />
    </>
  );
}
