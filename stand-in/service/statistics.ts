import type { SubjectResource } from '../course/subjectResource';
import { about } from './learner';
import type { ReviewStatistic } from './records';

export const NO_ANSWERS = {
  meaning_correct: 0,
  meaning_incorrect: 0,
  meaning_max_streak: 0,
  meaning_current_streak: 0,
  reading_correct: 0,
  reading_incorrect: 0,
  reading_max_streak: 0,
  reading_current_streak: 0,
  percentage_correct: 100,
};

export const newStatistic = (subject: SubjectResource, at: number): ReviewStatistic => ({
  ...about(subject, at),
  ...NO_ANSWERS,
});

export interface Mistakes {
  wrongMeaning: number;
  wrongReading: number;
}

/** Every review ends in a right answer to both questions, even where no reading is asked. */
export function withReview(before: ReviewStatistic, { wrongMeaning, wrongReading }: Mistakes) {
  const meaningStreak = wrongMeaning ? 1 : before.meaning_current_streak + 1;
  const readingStreak = wrongReading ? 1 : before.reading_current_streak + 1;
  const correct = before.meaning_correct + before.reading_correct + 2;
  const wrong = before.meaning_incorrect + before.reading_incorrect + wrongMeaning + wrongReading;
  return {
    ...before,
    meaning_correct: before.meaning_correct + 1,
    meaning_incorrect: before.meaning_incorrect + wrongMeaning,
    meaning_max_streak: Math.max(before.meaning_max_streak, meaningStreak),
    meaning_current_streak: meaningStreak,
    reading_correct: before.reading_correct + 1,
    reading_incorrect: before.reading_incorrect + wrongReading,
    reading_max_streak: Math.max(before.reading_max_streak, readingStreak),
    reading_current_streak: readingStreak,
    percentage_correct: Math.round((100 * correct) / (correct + wrong)),
  };
}
