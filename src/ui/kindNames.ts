import type { SubjectKind } from '../domain/subject';

export const KIND_NAMES: Record<SubjectKind, string> = {
  radical: 'Radical',
  kanji: 'Kanji',
  vocabulary: 'Vocabulary',
};

export const KIND_PLURALS: Record<SubjectKind, string> = { ...KIND_NAMES, radical: 'Radicals' };
