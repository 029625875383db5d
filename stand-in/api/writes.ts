import { Hono } from 'hono';
import type { Learner } from '../service/learner';
import { found, invalid } from '../service/refusal';
import { refuseOnVacation, review, startLesson } from '../service/studying';
import { saveStudyMaterial } from '../service/studyMaterials';
import {
  materialChangeBody,
  newMaterialBody,
  readBody,
  reviewBody,
  startBody,
  userBody,
} from './bodies';
import type { Api } from './context';
import { needs } from './gate';
import { userResource } from './reads';

export const writes = new Hono<Api>();

writes.put('/assignments/:id/start', needs('assignments:start'), async c => {
  const body = await readBody(c, startBody);
  const learner = c.get('learner');
  const row = found(learner.assignments.get(Number(c.req.param('id'))));
  const doneAt = (body.assignment ?? body).started_at;
  return c.json(startLesson(learner, row, { sender: c.get('token'), doneAt }));
});

function reviewed(learner: Learner, ids: { assignment_id?: number; subject_id?: number }) {
  if (ids.assignment_id !== undefined) return found(learner.assignments.get(ids.assignment_id));
  if (ids.subject_id !== undefined) return found(learner.assignments.of(ids.subject_id));
  throw invalid('assignment_id or subject_id is required');
}

writes.post('/reviews', needs('reviews:create'), async c => {
  const { review: body } = await readBody(c, reviewBody);
  const learner = c.get('learner');
  const result = review(learner, reviewed(learner, body), {
    sender: c.get('token'),
    doneAt: body.created_at,
    wrongMeaning: body.incorrect_meaning_answers,
    wrongReading: body.incorrect_reading_answers,
  });
  const { applied, subject, assignment } = result;
  const resource = {
    id: 0,
    object: 'review',
    url: `${c.env.apiUrl}/reviews/0`,
    data_updated_at: assignment.data_updated_at,
    data: {
      created_at: result.createdAt,
      assignment_id: assignment.id,
      subject_id: subject.id,
      spaced_repetition_system_id: subject.data.spaced_repetition_system_id,
      starting_srs_stage: applied.startingStage,
      ending_srs_stage: applied.endingStage,
      incorrect_meaning_answers: applied.wrongMeaning,
      incorrect_reading_answers: applied.wrongReading,
    },
    resources_updated: { assignment, review_statistic: result.statistic },
  };
  return c.json(resource, 201);
});

writes.post('/study_materials', needs('study_materials:create'), async c => {
  const { subject_id, ...change } = (await readBody(c, newMaterialBody)).study_material;
  const learner = c.get('learner');
  refuseOnVacation(learner);
  if (learner.materials.of(subject_id)) throw invalid('The subject already has a study material');
  return c.json(saveStudyMaterial(learner, subject_id, change), 201);
});

writes.put('/study_materials/:id', needs('study_materials:update'), async c => {
  const { study_material: change } = await readBody(c, materialChangeBody);
  const learner = c.get('learner');
  refuseOnVacation(learner);
  const { data } = found(learner.materials.get(Number(c.req.param('id'))));
  return c.json(saveStudyMaterial(learner, data.subject_id, change));
});

writes.put('/user', needs('user:update'), async c => {
  const { preferences } = (await readBody(c, userBody)).user;
  const learner = c.get('learner');
  learner.updateUser({ preferences: { ...learner.state.user.preferences, ...preferences } });
  return c.json(userResource(c));
});
