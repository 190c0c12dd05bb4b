import type { DeviceServices } from '@/device';
import type { Mutation, VisitFields } from '@/offline/types';

import { buildCafe, buildPendingPhoto, buildVisitFields } from './builders';

export function buildVisitCreation(fields?: Partial<VisitFields>, visitId = 'visit-1'): Mutation {
  return { type: 'createVisit', visitId, cafe: buildCafe(), fields: buildVisitFields(fields) };
}

export function buildVisitUpdate(changes: Partial<VisitFields>, visitId = 'visit-1'): Mutation {
  return { type: 'updateVisit', visitId, changes };
}

/** Stores a photo file on `device` and returns the mutation that uploads it. */
export async function createPhotoUpload(
  device: Pick<DeviceServices, 'photoFiles'>,
  id = 'photo-1',
  visitId = 'visit-1',
): Promise<Mutation> {
  const photo = buildPendingPhoto({ id, fileName: `${id}.jpg` });
  await device.photoFiles.save('file:///cache/camera.jpg', photo.fileName);
  return { type: 'addPhoto', visitId, photo };
}
