import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { THEMES } from '../src/ui/tokens.ts';

const ICON_SIZES = [192, 512];

const manifestIcons: Plugin = {
  name: 'manifest-icons',
  buildEnd() {
    for (const fileName of ICON_SIZES.map(size => `icon-${size}.png`)) {
      const source = readFileSync(join(import.meta.dirname, '../assets', fileName));
      this.emitFile({ type: 'asset', fileName, source });
    }
  },
};

const serviceWorker = VitePWA({
  strategies: 'injectManifest',
  srcDir: '.',
  filename: 'serviceWorker.ts',
  injectRegister: false,
  injectManifest: {
    rollupFormat: 'iife',
    buildPlugins: { vite: [{ name: 'quiet', config: () => ({ logLevel: 'warn' }) }] },
    globPatterns: ['assets/*', '*.png'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
  },
  manifest: {
    name: 'Kanji Vocabulary Study',
    short_name: 'Kanji Study',
    theme_color: THEMES.light.colors.background,
    background_color: THEMES.light.colors.background,
    icons: ICON_SIZES.map(size => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  },
});

/** Makes a build start offline, and lets a browser install it as an app. */
export const offlinePlugins = [manifestIcons, serviceWorker];
