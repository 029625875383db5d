import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import type { RadicalImage } from '../device/files/files';

type Load = (url: string) => Promise<RadicalImage | null>;

const ImagesContext = createContext<{ load: Load; loaded: Map<string, RadicalImage> }>({
  load: () => Promise.resolve(null),
  loaded: new Map(),
});

export function RadicalImageProvider({ value, children }: { value: Load; children: ReactNode }) {
  // Remembered, so that an image seen once is there on a list's first paint.
  const images = useMemo(() => ({ load: value, loaded: new Map() }), [value]);
  return <ImagesContext value={images}>{children}</ImagesContext>;
}

export function useRadicalImage(url: string): RadicalImage | 'loading' | 'missing' {
  const { load, loaded } = useContext(ImagesContext);
  const [settledUrl, setSettledUrl] = useState<string | null>(null);
  useEffect(() => {
    let wanted = true;
    void Promise.resolve(loaded.get(url) ?? load(url)).then(image => {
      if (image) loaded.set(url, image);
      if (wanted) setSettledUrl(url);
    });
    return () => {
      wanted = false;
    };
  }, [url, load, loaded]);
  return loaded.get(url) ?? (settledUrl === url ? 'missing' : 'loading');
}
