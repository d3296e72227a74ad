import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { ListRow, RoundButton, toast } from '../../../components';
import { isolate, ltr } from '../../../utils/format';

/** The whole IBAN, to be copied into the bank's form. */
export function Iban({ iban, accountHolder }) {
  const { t } = useTranslation();
  if (!iban) return null;
  const copy = async () => (await setStringAsync(iban)) && toast(t('staff.iban.copied'));
  return (
    <ListRow
      title={ltr(iban.match(/.{1,4}/g).join(' '))}
      detail={accountHolder ? isolate(accountHolder) : t('staff.iban.label')}
      start={<RoundButton icon="copy-outline" label={t('staff.iban.copy')} onPress={copy} />}
    />
  );
}
