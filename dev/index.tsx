import './preview.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import { createServerConnection } from '@/lib/api/server-connection';
import { createPhoneServices } from '@/lib/device/phone-services';

import { createGatewayPushService } from './device/gateway-push-service';
import { createPreviewServices } from './device/preview-services';

const { apiUrl, providersUrl } = Constants.expoConfig?.extra ?? {};

const dependencies = {
  device: {
    ...(Platform.OS === 'web' ? createPreviewServices() : createPhoneServices()),
    push: createGatewayPushService(providersUrl),
  },
  server: createServerConnection(apiUrl),
};

registerRootComponent(() => <App dependencies={dependencies} />);
