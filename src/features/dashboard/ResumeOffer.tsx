import { resumableQuery, resumeSession } from '../../state/sessions';
import { useApp } from '../../state/useApp';
import { useQuery } from '../../state/useQuery';
import { useOpenQuiz } from '../../study/useOpenQuiz';
import { Button } from '../../ui/Button';
import { formatNumber } from '../../ui/format';

const NAMES = { review: 'session', lesson: 'lesson quiz' };

/** Shown only while there is a saved session with something left in it. */
export function ResumeOffer({ purpose }: { purpose: keyof typeof NAMES }) {
  const app = useApp();
  const left = useQuery(resumableQuery, purpose);
  const { opening, open } = useOpenQuiz();
  if (!left) return null;
  return (
    <Button
      label={`Resume ${NAMES[purpose]} · ${formatNumber(left)} left`}
      icon="play"
      variant="secondary"
      busy={opening}
      onPress={() => open(() => resumeSession(app, purpose))}
    />
  );
}
