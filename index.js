import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createAndroidServices } from './src/platform/createAndroidServices';
import { CurrentActivityGate } from './src/platform/CurrentActivityGate';

const services = createAndroidServices();

function Root({ activityId }) {
  return (
    <CurrentActivityGate activityId={activityId}>
      <App services={services} initialMetrics={initialWindowMetrics} />
    </CurrentActivityGate>
  );
}

AppRegistry.registerComponent(appName, () => Root);
