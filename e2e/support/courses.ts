import { sampleCourse } from '../../stand-in/course/sampleCourse';

/** For the `course` option: the sample course up to a level, which syncs far sooner than all of it. */
export const sampleUpTo = (level: number) => ({
  subjects: (origin: string) => sampleCourse(origin).filter(({ data }) => data.level <= level),
});
