import { useTranslation } from 'react-i18next';
import { useFollow } from '../../api/rewards';
import { errorText } from '../../i18n/errorText';
import { openScreen } from '../../navigation/open';
import { toast } from '../toast';

const SCREENS = {
  phone: 'VerifyPhone',
  profile: 'Profile',
  order: 'Categories',
  review: 'ReviewsDue',
  referral: 'Referral',
};

/** `take(key, points)` opens the screen where a bonus is earned. Following is done on the spot. */
export function useEarnStep() {
  const { t } = useTranslation();
  const follow = useFollow();
  function take(key, points) {
    if (key !== 'follow') return openScreen(SCREENS[key]);
    follow.mutateAsync().then(
      () => toast(t('rewards.firstSteps.followed', { points })),
      (error) => toast(errorText(error), { icon: 'alert-circle' }),
    );
  }
  return { take, isFollowing: follow.isPending };
}
