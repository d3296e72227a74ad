import { useState } from 'react';
import { UNLESS_READ, isOfThisRun } from '../../../api/cache';
import { useLatestMessages } from '../../../api/inbox';
import { useMarkSeen, useStanding } from '../../../api/rewards';
import { useTerms } from '../../../api/terms';
import { onDemand } from '../../../hooks/onDemand';
import { Drop } from './Drop';
import { MilestoneReached } from './MilestoneReached';
import { useTimelyRefresh } from './useTimelyRefresh';

// Reanimated is fetched only by a shopper with something to celebrate.
const useCelebrations = onDemand(() => import('../../animatedParts'));

/** The newest word of a milestone, if it is of one reached and is still unread. */
function unseenMilestone({ items }) {
  const newest = items.find(({ code }) => code.startsWith('milestone_'));
  return newest?.code === 'milestone_reached' && !newest.isRead ? newest : null;
}

/** Shows the Welcome, a change of tier or a milestone, once each, over whatever screen is open. */
export default function PopupOverlay() {
  const standing = useStanding('', UNLESS_READ);
  const inbox = useLatestMessages(UNLESS_READ);
  const terms = useTerms();
  const markSeen = useMarkSeen();
  const [closedIds, setClosedIds] = useState([]);
  useTimelyRefresh(standing, inbox);

  // What was saved on this device may have been seen since, here or on another.
  const isCurrent = isOfThisRun(standing);
  const tierChange = isCurrent && standing.data.news;
  const milestone = isCurrent && isOfThisRun(inbox) && unseenMilestone(inbox.data);
  const { code } = useCelebrations(Boolean(tierChange) && tierChange.kind !== 'drop');
  const isOpen = (id) => Boolean(id) && !closedIds.includes(id);

  function onClose() {
    setClosedIds([...closedIds, tierChange?.change?.id, milestone?.id]);
    markSeen.mutate(standing.data.tier);
  }

  if (!terms) return null;
  if (isOpen(tierChange?.change?.id)) {
    const Shown = { welcome: code?.Welcome, rise: code?.Promotion, drop: Drop }[tierChange.kind];
    return Shown ? <Shown standing={standing.data} {...{ tierChange, terms, onClose }} /> : null;
  }
  return isOpen(milestone?.id) ? <MilestoneReached message={milestone} onClose={onClose} /> : null;
}
