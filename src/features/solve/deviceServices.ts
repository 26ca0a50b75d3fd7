import { createContext, useContext } from 'react';
import type { Speaker } from '../../sound/sounds';
import type { Device } from '../../device/device';

export interface DeviceServices {
  readonly device: Device;
  readonly speaker: Speaker;
}

export const DeviceContext = createContext<DeviceServices | undefined>(undefined);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceContext);
  if (!services) throw new Error('No DeviceContext lies above this component');
  return services;
}
