import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTerms } from '../../../api/terms';
import { TierBadge, Track } from '../../../components';
import { describeStep } from '../../../components/rewards/steps';

const ROOM_PER_STEP = 76;
const MOST_ACROSS = 5;
const RING_STATES = { done: 'done', waiting: 'waiting', next: 'current', todo: 'todo' };

/** The step before the next one, those that follow as far as they fit, and always the goal. */
function nearSteps(steps, room) {
  const nextAt = steps.findIndex(({ state }) => state === 'next');
  const from = Math.max(0, Math.min(nextAt - 1, steps.length - room));
  const near = steps.slice(from, from + room - 1);
  const isCut = from + room < steps.length;
  return [...near.filter((step) => step !== steps.at(-1)), { ...steps.at(-1), afterGap: isCut }];
}

/** A Scout's steps to Guard: the near ones across, or with `whole` all of them, in full words. */
export function WayTrack({ steps, whole }) {
  const { t } = useTranslation();
  const terms = useTerms();
  const room = Math.min(MOST_ACROSS, Math.floor(useWindowDimensions().width / ROOM_PER_STEP));
  if (!terms) return null;

  const rings = (whole ? steps : nearSteps(steps, room)).map((step) => {
    const { icon, label, prize, title, detail } = describeStep(t, step, terms);
    return {
      state: RING_STATES[step.state],
      icon: step.state === 'done' ? undefined : icon,
      mark: step.kind === 'tier' && <TierBadge tier={step.tier} size={34} />,
      afterGap: step.afterGap,
      ...(whole ? { label: title, detail } : { label, detail: prize }),
      detailColor: !whole && step.points ? 'points' : undefined,
    };
  });
  return <Track steps={rings} vertical={whole} />;
}
