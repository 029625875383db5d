import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import type { SubjectResource } from './course/subjectResource';

// Only what the service's own rules read. The rest is served as it is, for the client to judge.
const course = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.looseObject({
      id: v.number(),
      object: v.string(),
      data_updated_at: v.string(),
      data: v.looseObject({
        level: v.number(),
        hidden_at: v.nullable(v.string()),
        lesson_position: v.number(),
        spaced_repetition_system_id: v.number(),
        meanings: v.array(v.looseObject({ meaning: v.string() })),
        component_subject_ids: v.optional(v.array(v.number())),
      }),
    }),
  ),
  v.nonEmpty('It holds no subjects'),
);

export function readSubjectsFile(path: string) {
  // TextDecoder drops a byte order mark, which JSON.parse would refuse.
  const result = v.safeParse(course, new TextDecoder().decode(readFileSync(path)), {
    abortEarly: true,
  });
  if (result.success) return result.output as unknown as SubjectResource[];
  const [issue] = result.issues;
  const where = v.getDotPath(issue);
  throw new Error(
    `${path} must hold a JSON array of subjects as the API serves them. ${issue.message}${where ? ` at ${where}` : ''}.`,
  );
}
