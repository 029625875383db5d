import { search, type SearchIndex } from '../domain/search/search';
import { synonymEntry } from '../domain/search/searchEntry';
import type { SubjectBrief } from '../domain/subject';
import { readAllSynonyms, readSearchText } from '../storage/search';
import { readBriefs } from '../storage/subjects';
import type { Query } from './query';
import { remembered } from './remembered';

const TOPICS = ['subjects', 'materials', 'learner'] as const;

const indexQuery = remembered(TOPICS, async ({ storage }): Promise<SearchIndex> => {
  const [course, synonyms] = await Promise.all([readSearchText(storage), readAllSynonyms(storage)]);
  return { text: [...synonyms.map(([id, texts]) => synonymEntry(id, texts)), course].join('') };
});

/** An empty query finds nothing, but readies the index for the first key. */
export const searchQuery: Query<SubjectBrief[], [query: string]> = {
  topics: TOPICS,
  async load(app, query) {
    return readBriefs(app.storage, search(await indexQuery.load(app), query));
  },
};
