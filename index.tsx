import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './app/app';
import { createServerConnection } from './lib/api/server-connection';
import { createPhoneServices } from './lib/device/phone-services';

const dependencies = {
  device: createPhoneServices(),
  server: createServerConnection(Constants.expoConfig?.extra?.apiUrl),
};

void preventAutoHideAsync();
registerRootComponent(() => <App dependencies={dependencies} />);
