export { DeviceProvider, useDevice } from './DeviceProvider';
export type * from './mapTypes';
export type * from './types';
