import { useEffect, useState } from 'react';
import { App as RealApp } from '../../src/app/App';

const STAND_IN = 'http://127.0.0.1:4180';

/** What metro.config.js puts in the app's place in a debug build that uses the stand-in. */
export function App() {
  const [config, setConfig] = useState<{ apiUrl: string; sampleToken?: string }>();

  useEffect(() => {
    void fetch(`${STAND_IN}/sample-token`)
      .then(response => response.json() as Promise<{ token: string }>)
      // With the stand-in stopped, the app starts as it does offline.
      .catch(() => null)
      .then(sample => setConfig({ apiUrl: `${STAND_IN}/v2`, sampleToken: sample?.token }));
  }, []);

  return config ? <RealApp config={config} /> : null;
}
