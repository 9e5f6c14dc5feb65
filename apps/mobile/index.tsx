import { registerRootComponent } from 'expo';
import { getBuildApiUrl } from './src/platform/api/build-api-url';
import { realServices } from './src/platform/device/real-services';
import { App } from './src/shell/app';

registerRootComponent(() => <App services={realServices} apiUrl={getBuildApiUrl()} />);
