import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createAndroidServices } from './src/platform/createAndroidServices';
import { CurrentActivityGate } from './src/platform/CurrentActivityGate';

const services = createAndroidServices();

function Root({ activityId }) {
  return (
    <CurrentActivityGate activityId={activityId}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    </CurrentActivityGate>
  );
}

AppRegistry.registerComponent(appName, () => Root);
