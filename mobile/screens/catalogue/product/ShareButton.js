import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { withoutMarks } from '../../../../rules/typed.js';
import { useMe } from '../../../api/session';
import { RoundButton, toast } from '../../../components';
import { openShareSheet } from '../../../device/share';
import { productLink } from '../../../navigation/links';
import { localised } from '../../../utils/format';

/** The link carries the shopper's referral code, for a friend who signs up from it. */
export function ShareButton({ product }) {
  const { t } = useTranslation();
  const link = productLink(product.id, useMe().data?.referralCode);

  async function share() {
    const text = t('shop.share.message', {
      title: localised(product, 'title'),
      price: product.priceAed,
    });
    if (await openShareSheet(`${withoutMarks(text)}\n${link}`).catch(() => false)) return;
    // A browser may have no share sheet.
    const isCopied = await setStringAsync(link).catch(() => false);
    toast(isCopied ? t('shop.share.copied') : link);
  }

  return <RoundButton icon="share-social-outline" label={t('shop.share.label')} onPress={share} />;
}
