import type { ServerConnection } from './api/server-connection';
import type { DeviceServices } from './device/services';

/** What an entry point hands to `<App>`. */
export interface AppDependencies {
  device: DeviceServices;
  server: ServerConnection;
}
