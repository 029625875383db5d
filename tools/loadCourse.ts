import { readFileSync } from 'node:fs';
import { readSubject } from '../src/course/wire/subjects';
import type { Subject } from '../src/domain/subject';
import { sampleCourse } from '../stand-in/course/sampleCourse';
import type { SubjectResource } from '../stand-in/course/subjectResource';

/** A whole course, both as the API serves it and as the app reads it. No file: the sample course. */
export function loadCourse(subjectsFile: string | undefined): {
  resources: SubjectResource[];
  subjects: Subject[];
} {
  const resources = subjectsFile
    ? readResources(subjectsFile)
    : sampleCourse('http://127.0.0.1:4181');
  const subjects = resources.flatMap((resource, index) => {
    try {
      return readSubject(resource) ?? [];
    } catch {
      throw new Error(`Entry ${index + 1} of the course is not a subject as the API serves it.`);
    }
  });
  return { resources, subjects };
}

function readResources(file: string): SubjectResource[] {
  const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(file)));
  if (!Array.isArray(json)) throw new Error(`${file} must hold a JSON array of subject resources.`);
  return json;
}
