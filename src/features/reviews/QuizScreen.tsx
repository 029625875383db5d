import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { promptOf } from '../../domain/session/session';
import { stopAudio } from '../../state/audio';
import { useApp, useQuiz } from '../../state/useApp';
import { QuizView } from '../../study/quiz/QuizView';
import { useNavigator } from '../../study/routes';
import { PracticeGuard } from './PracticeGuard';

/** Shows the session that was running when it opened, and leads on when that is over. */
export function QuizScreen() {
  const app = useApp();
  const navigator = useNavigator();
  const focused = useIsFocused();
  const { session: running, item, ...state } = useQuiz();
  // A link in an item's details can lead to practice, which takes this session's place.
  const [policy] = useState(running?.plan.policy);
  const session = running && running.plan.policy === policy ? running : null;
  const prompt = session && promptOf(session);

  useEffect(
    () => () => {
      stopAudio(app);
      if (app.quiz.store.getState().session?.plan.policy === policy) void app.quiz.leave();
    },
    [app, policy],
  );

  useEffect(() => {
    if (prompt || !focused) return;
    if (!session) return navigator.goBack();
    const { policy: ended } = session.plan;
    const { finished, right, wrong } = session.progress;
    if (ended.purpose !== 'lesson') {
      navigator.replace('Summary', {
        finished,
        right,
        wrong,
        practice: ended.purpose === 'practice',
      });
    } else if (ended.laterIds.length > 0) {
      navigator.replace('Lesson', { subjectIds: ended.laterIds, afterBatch: finished.length });
    } else {
      navigator.popTo('Tabs', { screen: 'Dashboard' });
    }
  }, [session, prompt, focused, navigator]);

  if (!session || !prompt || !item) return null;
  return (
    <>
      <QuizView
        {...state}
        session={session}
        prompt={prompt}
        subject={item.subject}
        onLeave={navigator.goBack}
      />
      <PracticeGuard session={session} onLeave={navigator.goBack} />
    </>
  );
}
