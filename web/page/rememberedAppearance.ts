// The Appearance setting is in the database, which opens after the first paint and only in one tab.
const KEY = 'appearance';

export function rememberedAppearance() {
  const scheme = localStorage.getItem(KEY);
  return scheme === 'light' || scheme === 'dark' ? scheme : 'system';
}

/** Paints the page as it was last time, and notes each change that the theme makes to it. */
export function keepAppearance() {
  const root = document.documentElement;
  root.style.colorScheme = localStorage.getItem(KEY) ?? '';
  new MutationObserver(() => localStorage.setItem(KEY, root.style.colorScheme)).observe(root, {
    attributeFilter: ['style'],
  });
}
