import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';

const config = { apiUrl: 'https://api.wanikani.com/v2' };

AppRegistry.registerComponent(name, () => () => <App config={config} />);
