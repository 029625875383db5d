/** Grades one parsed input line, or throws an error that says what is wrong with it. */
export type Grader = (input: unknown) => object | Promise<object>;

export type CreateGrader = (options: { subjectsFile: string | undefined }) => Promise<Grader>;
