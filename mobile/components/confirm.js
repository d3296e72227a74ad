import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { create } from 'zustand';
import { newestHost } from '../hooks/newestHost';
import { space } from '../theme';
import { Button } from './Button';
import { Stack } from './layout';
import { SheetFrame } from './SheetFrame';
import { Message } from './states';

const useQuestion = create(() => ({ question: null }));
const useIsNewest = newestHost();

export const useAsking = () => useQuestion(({ question }) => question !== null);

/** Asks {title, text, action, cancel?, icon?, danger?} in a sheet, and resolves to the answer. */
export const confirm = (question) =>
  new Promise((resolve) => {
    useQuestion.getState().question?.resolve(false);
    useQuestion.setState({ question: { ...question, resolve } });
  });

/** The newest host asks, so that a question about a sheet closes with that sheet. */
export function ConfirmHost() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  const isNewest = useIsNewest();
  if (!question || !isNewest) return null;
  const { title, text, action, cancel, icon = 'help-circle-outline', danger, resolve } = question;

  function answer(agreed) {
    useQuestion.setState({ question: null });
    resolve(agreed);
  }

  return (
    <SheetFrame label={title} onClose={() => answer(false)}>
      <ScrollView contentContainerStyle={{ gap: space.lg, padding: space.lg }}>
        <Message
          {...{ icon, title, text }}
          tone={danger ? 'bad' : 'brand'}
          variant="title"
          role="heading"
        />
        <Stack gap={space.sm}>
          <Button
            commits={[title, text]}
            title={action}
            kind={danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button title={cancel ?? t('common.notNow')} kind="plain" onPress={() => answer(false)} />
        </Stack>
      </ScrollView>
    </SheetFrame>
  );
}
