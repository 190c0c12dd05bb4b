import type { AppOptions } from '../support/fixtures';
import type { AccountName } from './sampleData';
import { failRequests, goOffline, stallRequests, type Step } from './steps';

export interface Scene {
  /** `screen/state`, which is also where its pictures are saved. */
  name: string;
  path: string;
  /** Defaults to `demo`. A `new` account is empty and belongs to this scene alone. */
  account?: AccountName | 'new' | 'signedOut';
  device?: AppOptions['device'];
  beforeLoad?: Step;
  steps?: Step[];
}

/** The four states of a screen that loads from the server. */
export function defineRequestScenes(screen: string, scene: Omit<Scene, 'name'>): Scene[] {
  return [
    { ...scene, name: `${screen}/content` },
    { ...scene, name: `${screen}/loading`, beforeLoad: stallRequests },
    { ...scene, name: `${screen}/error`, beforeLoad: failRequests },
    { ...scene, name: `${screen}/offline`, steps: [goOffline] },
  ];
}
