import type { components } from './schema.gen';

export type Schemas = components['schemas'];

export type Cafe = Schemas['Cafe'];
export type CafeWithHours = Schemas['CafeWithHours'];
export type Changes = Schemas['Changes'];
export type Me = Schemas['Me'];
export type OwnVisit = Schemas['OwnVisit'];
export type Photo = Schemas['Photo'];
export type ProfileSummary = Schemas['ProfileSummary'];
export type SavedCafe = Schemas['SavedCafe'];
export type SaveState = SavedCafe['state'];
export type Visibility = OwnVisit['visibility'];

export interface Page<Row> {
  results: Row[];
  next: string | null;
}
