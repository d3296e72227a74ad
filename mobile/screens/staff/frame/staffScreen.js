import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/session';
import { EmptyState, QueryState, Screen } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { DecisionProvider } from '../queue/DecisionProvider';

/** Shows a screen to staff only, and lets it make decisions. */
export function staffScreen(Content) {
  return function StaffScreen(props) {
    const { t } = useTranslation();
    const me = useMe();
    if (me.data?.role === 'staff') {
      return (
        <DecisionProvider>
          <Content {...props} />
        </DecisionProvider>
      );
    }
    return (
      <Screen title={t('staff.title')}>
        <QueryState query={me}>
          {() => (
            <EmptyState
              icon="lock-closed-outline"
              title={t('staff.staffOnly')}
              action={t('staff.toShop')}
              onPress={() => openScreen('Home')}
            />
          )}
        </QueryState>
      </Screen>
    );
  };
}
