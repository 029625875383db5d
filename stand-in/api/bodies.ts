import * as v from 'valibot';
import { invalid } from '../service/refusal';
import { parseTimestamp } from '../service/time';
import type { ApiContext } from './context';

const whole = v.pipe(v.number(), v.integer(), v.minValue(0));
const time = v.pipe(v.string(), v.transform(parseTimestamp), v.string('Not an ISO 8601 time'));
const note = v.optional(v.nullable(v.string()));
const flag = v.optional(v.boolean());

const start = v.object({ started_at: v.optional(time) });
export const startBody = v.object({ ...start.entries, assignment: v.optional(start) });

export const reviewBody = v.object({
  review: v.object({
    assignment_id: v.optional(whole),
    subject_id: v.optional(whole),
    incorrect_meaning_answers: whole,
    incorrect_reading_answers: whole,
    created_at: v.optional(time),
  }),
});

const material = {
  meaning_note: note,
  reading_note: note,
  meaning_synonyms: v.optional(v.array(v.string())),
};
export const materialChangeBody = v.object({ study_material: v.object(material) });
export const newMaterialBody = v.object({
  study_material: v.object({ ...material, subject_id: whole }),
});

export const userBody = v.object({
  user: v.object({
    preferences: v.object({
      extra_study_autoplay_audio: flag,
      lessons_autoplay_audio: flag,
      lessons_batch_size: v.optional(v.pipe(whole, v.minValue(3), v.maxValue(10))),
      reviews_autoplay_audio: flag,
      reviews_display_srs_indicator: flag,
      reviews_presentation_order: v.optional(v.picklist(['shuffled', 'lower_levels_first'])),
    }),
  }),
});

export async function readBody<Schema extends v.GenericSchema>(c: ApiContext, schema: Schema) {
  const text = await c.req.text();
  if (text && !c.req.header('Content-Type')?.includes('application/json')) {
    throw invalid('A body must be sent as application/json');
  }
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text || '{}');
  if (result.success) return result.output as v.InferOutput<Schema>;
  const [issue] = result.issues;
  throw invalid(`${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
}
