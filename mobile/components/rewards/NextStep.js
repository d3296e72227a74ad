import { useTranslation } from 'react-i18next';
import { useTerms } from '../../api/terms';
import { openScreen } from '../../navigation/open';
import { ListRow } from '../rows';
import { describeStep } from './steps';
import { useEarnStep } from './useEarnStep';

/** A Scout's one next step and what it is worth. A tap goes to where it is taken. */
export function NextStep({ step, style }) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { take, isFollowing } = useEarnStep();
  if (!terms) return null;
  const { icon, title, detail, screen = 'Categories' } = describeStep(t, step, terms);
  return (
    <ListRow
      testID="next-step"
      {...{ icon, title, detail, style }}
      tone={step.kind === 'firstOrder' ? 'campaign' : 'points'}
      disabled={isFollowing}
      onPress={() => (step.kind === 'bonus' ? take(step.type, step.points) : openScreen(screen))}
    />
  );
}
