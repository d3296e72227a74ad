import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Button, Row, Stack, Text, toast } from '../../../components';
import { isolate, ltr } from '../../../utils/format';

/** The whole IBAN, to be copied into the bank's form. */
export function Iban({ iban, accountHolder }) {
  const { t } = useTranslation();
  if (!iban) return null;
  const copy = async () => (await setStringAsync(iban)) && toast(t('staff.iban.copied'));
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Stack gap={0} style={{ flexShrink: 1 }}>
        <Text bold selectable>
          {ltr(iban.match(/.{1,4}/g).join(' '))}
        </Text>
        {Boolean(accountHolder) && (
          <Text variant="caption" color="quiet">
            {isolate(accountHolder)}
          </Text>
        )}
      </Stack>
      <Button
        small
        kind="plain"
        icon="copy-outline"
        title={t('staff.iban.copy')}
        onPress={copy}
        style={{ paddingHorizontal: 0 }}
      />
    </Row>
  );
}
