export interface SchoolGrade {
  grade: 1 | 2 | 3 | 4 | 5 | 6 | 'secondary';
  /** The grade's kanji, one after another. */
  kanji: string;
}

/** All the Jōyō kanji, by the school year in which Japan teaches them. */
export async function loadSchoolGrades(): Promise<SchoolGrade[]> {
  const { grades } = await import('./generated/grades/grades');
  return [...grades];
}
