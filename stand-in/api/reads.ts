import { Hono } from 'hono';
import type { Learner } from '../service/learner';
import { summary } from '../service/queues';
import type { Resource } from '../service/records';
import { found } from '../service/refusal';
import type { Service } from '../service/service';
import { spacedRepetitionSystems } from '../service/srs';
import { floorToHour, timestamp } from '../service/time';
import { respondWithPage, type Listing } from './collection';
import type { Api, ApiContext } from './context';
import {
  aboutSubjectFilters,
  assignmentFilters,
  statisticFilters,
  subjectFilters,
} from './filters';
import { respond, toJson } from './respond';

export const reads = new Hono<Api>();

function collection<Row extends Resource>(
  path: string,
  list: (learner: Learner, service: Service) => Listing<Row>,
) {
  reads.get(path, c => respondWithPage(c, list(c.get('learner'), c.env)));
  reads.get(`${path}/:id`, c => {
    const id = Number(c.req.param('id'));
    const row = found(list(c.get('learner'), c.env).rows.find(row => row.id === id));
    return respond(c, toJson(row), row.data_updated_at);
  });
}

collection('/subjects', ({ catalogue }) => ({
  rows: catalogue.all(),
  filters: subjectFilters,
  perPage: 1000,
}));
collection('/assignments', learner => ({
  rows: learner.assignments.all(),
  filters: assignmentFilters(learner),
}));
collection('/review_statistics', ({ statistics }) => ({
  rows: statistics.all(),
  filters: statisticFilters,
}));
collection('/study_materials', ({ materials }) => ({
  rows: materials.all(),
  filters: aboutSubjectFilters,
}));
collection('/level_progressions', ({ progressions }) => ({ rows: progressions.all() }));
collection('/resets', ({ resets }) => ({ rows: resets.all() }));
collection('/reviews', () => ({ rows: [], perPage: 1000 }));
collection('/spaced_repetition_systems', (_, { apiUrl }) => ({
  rows: spacedRepetitionSystems(apiUrl),
}));

export function userResource(c: ApiContext) {
  const { user, userUpdatedAt } = c.get('learner').state;
  return {
    object: 'user',
    url: `${c.env.apiUrl}/user`,
    data_updated_at: userUpdatedAt,
    data: user,
  };
}

reads.get('/user', c => {
  const user = userResource(c);
  return respond(c, JSON.stringify(user), user.data_updated_at);
});

reads.get('/summary', c => {
  const learner = c.get('learner');
  const thisHour = timestamp(floorToHour(learner.now()));
  const updatedAt = learner.state.lastStamp > thisHour ? learner.state.lastStamp : thisHour;
  const report = {
    object: 'report',
    url: `${c.env.apiUrl}/summary`,
    data_updated_at: updatedAt,
    data: summary(learner),
  };
  return respond(c, JSON.stringify(report), updatedAt);
});
