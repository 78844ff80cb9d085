import type { components } from './schema';

export type Schemas = components['schemas'];
export type DeviceRecord = Schemas['PushRequest']['records'][number];
export type RecordType = DeviceRecord['type'];
export type RecordPayload<Type extends RecordType> = {
  [Entry in DeviceRecord as Entry['type']]: Entry['payload'];
}[Type];
export type PullPage = Schemas['PullResponse'];
