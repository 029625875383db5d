/** Downloads and encoded audio, kept between builds. */
export const CACHE = 'node_modules/.cache/sample-course';
