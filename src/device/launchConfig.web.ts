export interface LaunchConfig {
  apiUrl: string;
  sampleToken?: string;
}

/** What the launcher wrote into the page. Neither a link nor the page's URL can change it. */
export function readLaunchConfig(): LaunchConfig {
  const json = document.getElementById('launch-config')?.textContent;
  if (!json) throw new Error('This page must be served by the kanji-vocabulary-study command.');
  return JSON.parse(json);
}
