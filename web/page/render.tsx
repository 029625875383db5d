import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { readLaunchConfig } from '../../src/device/launchConfig.web';
import { OtherTabPage } from './OtherTabPage';
import { takeOverTab } from './tabLock';

export function render(isActiveTab: boolean) {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no root element.');
  const root = createRoot(container);
  const showApp = () => root.render(<App config={readLaunchConfig()} />);

  if (isActiveTab) showApp();
  else root.render(<OtherTabPage onUseHere={() => void takeOverTab().then(showApp)} />);
}
