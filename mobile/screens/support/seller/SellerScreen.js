import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../../api/hooks';
import { useApplications } from '../../../api/support';
import { LoadingScreen } from '../../../components/frames';
import { ApplicationForm } from './ApplicationForm';
import { ApplicationStatus } from './ApplicationStatus';

export default function SellerScreen() {
  const { t } = useTranslation();
  const applications = useApplications();
  const categories = useRead('/categories');
  // The decided application that the shopper is following with a new one.
  const [followedId, setFollowedId] = useState(null);
  if (!applications.data || !categories.data) {
    return <LoadingScreen title={t('support.seller.title')} query={[applications, categories]} />;
  }
  const [latest] = applications.data.items;
  const roots = categories.data.items.filter(({ parentId }) => !parentId);
  if (!latest || latest.id === followedId) {
    const previous = latest?.status === 'declined' ? latest : null;
    return <ApplicationForm categories={roots} previous={previous} />;
  }
  return (
    <ApplicationStatus
      application={latest}
      categories={categories.data.items}
      onApplyAgain={() => setFollowedId(latest.id)}
    />
  );
}
