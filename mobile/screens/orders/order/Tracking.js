import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { ListRow, RoundButton, toast } from '../../../components';
import { isolate } from '../../../utils/format';

export const hasTracking = ({ courier, trackingNumber }) => Boolean(courier || trackingNumber);

export function Tracking({ order: { courier, trackingNumber } }) {
  const { t } = useTranslation();
  const copy = async () =>
    (await setStringAsync(trackingNumber)) && toast(t('orders.tracking.copied'));
  return (
    <ListRow
      icon="car-outline"
      title={courier ? isolate(courier) : t('orders.tracking.courier')}
      detail={trackingNumber && t('orders.tracking.number', { trackingNumber })}
      end={
        trackingNumber && (
          <RoundButton icon="copy-outline" label={t('orders.tracking.copy')} onPress={copy} />
        )
      }
    />
  );
}
