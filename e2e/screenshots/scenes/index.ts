import { ACCOUNT_SCENES } from './account';
import { CAFE_SCENES } from './cafes';
import { COMMUNITY_SCENES } from './community';
import { DATA_SCENES } from './data';
import { LONG_TEXT_SCENES } from './longText';
import { MAP_SCENES } from './maps';
import { VISIT_SCENES } from './visits';

export const SCENES = [
  ...MAP_SCENES,
  ...CAFE_SCENES,
  ...VISIT_SCENES,
  ...COMMUNITY_SCENES,
  ...LONG_TEXT_SCENES,
  ...ACCOUNT_SCENES,
  ...DATA_SCENES,
];
