import { App } from '@mall/mobile/src/shell/app';
import { registerRootComponent } from 'expo';
import { getDevApiUrl } from './src/dev-api-url';
import { devServices } from './src/dev-services';
import { DevPanelHandle } from './src/panel/dev-panel-handle';
import { Banner } from './src/stand-ins/banner';
import { ChoiceSheet } from './src/stand-ins/choice-sheet';
import { TestGatewaySheet } from './src/stand-ins/test-gateway-sheet';

registerRootComponent(() => (
  <App services={devServices} apiUrl={getDevApiUrl()}>
    <DevPanelHandle />
    <Banner />
    <ChoiceSheet />
    <TestGatewaySheet />
  </App>
));
