import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { childrenOf, useCategories } from '../../../api/catalogue';
import { useApplications } from '../../../api/support';
import { LoadingScreen } from '../../../components/frames';
import { ApplicationForm } from './ApplicationForm';
import { ApplicationStatus } from './ApplicationStatus';

export default function SellerScreen() {
  const { t } = useTranslation();
  const applications = useApplications();
  const categories = useCategories();
  // The decided application that the shopper is following with a new one.
  const [followedId, setFollowedId] = useState(null);
  if (!applications.data || !categories.data) {
    return <LoadingScreen title={t('support.seller.title')} query={[applications, categories]} />;
  }
  const [latest, ...earlier] = applications.data.items;
  const roots = childrenOf(categories.data);
  if (!latest || latest.id === followedId) {
    const previous = latest?.status === 'declined' ? latest : null;
    return <ApplicationForm categories={roots} previous={previous} />;
  }
  return (
    <ApplicationStatus
      application={latest}
      accepted={earlier.filter(({ status }) => status === 'accepted')}
      categories={categories.data}
      onApplyAgain={() => setFollowedId(latest.id)}
    />
  );
}
