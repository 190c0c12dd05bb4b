import type { RequestBody } from '@/api/client';
import type {
  CafeWithHours,
  OwnVisit,
  Photo,
  ProfileSummary,
  SavedCafe,
  SaveState,
} from '@/api/types';

/** A photo that exists only as a file on this phone. */
export interface PendingPhoto {
  id: string;
  fileName: string;
  width: number;
  height: number;
}

export type LocalPhoto = Photo | PendingPhoto;

export function isPendingPhoto(photo: LocalPhoto): photo is PendingPhoto {
  return 'fileName' in photo;
}

export type LocalVisit = Omit<OwnVisit, 'photos'> & { photos: LocalPhoto[] };

export type VisitFields = Pick<
  OwnVisit,
  'visitedOn' | 'drink' | 'cupScore' | 'roomScore' | 'wouldGoBack' | 'note' | 'visibility'
>;

type ServerDerivedField =
  'city' | 'cityId' | 'countryCode' | 'countryName' | 'timeZone' | 'hoursValidUntil';

/** The fields that the server derives are null for a café that it has not returned yet. */
export type LocalCafe = Omit<CafeWithHours, ServerDerivedField> & {
  [Field in ServerDerivedField]: CafeWithHours[Field] | null;
};

type AddedCafe = Pick<LocalCafe, 'id' | 'name' | 'lat' | 'lng'>;

/** Stored with a mutation, so that the café shows before the server has confirmed the write. */
export type QueuedCafe = AddedCafe & Partial<LocalCafe>;

export interface OwnData {
  /** Oldest first. */
  visits: ReadonlyMap<string, LocalVisit>;
  /** New visits that the server rejected. They have no stamp, but can be opened and edited. */
  rejectedVisits: ReadonlyMap<string, LocalVisit>;
  /** Keyed by café id. */
  savedCafes: ReadonlyMap<string, SavedCafe>;
  /** Holds the café of every visit and saved café. */
  cafes: ReadonlyMap<string, LocalCafe>;
  /** False until the account's first sync on this phone has finished. */
  isLoaded: boolean;
}

export type Mutation =
  | { type: 'addCafe'; cafe: AddedCafe }
  | { type: 'saveCafe'; cafe: QueuedCafe; state: SaveState }
  | { type: 'setCafeNote'; cafeId: string; note: string | null }
  | { type: 'unsaveCafe'; cafeId: string }
  | { type: 'createVisit'; visitId: string; cafe: QueuedCafe; fields: VisitFields }
  | { type: 'updateVisit'; visitId: string; changes: Partial<VisitFields> }
  | { type: 'deleteVisit'; visitId: string }
  | { type: 'addPhoto'; visitId: string; photo: PendingPhoto }
  | { type: 'deletePhoto'; visitId: string; photoId: string }
  | { type: 'setFollow'; profile: ProfileSummary; isFollowing: boolean }
  | { type: 'setFollower'; profile: ProfileSummary; isApproved: boolean }
  | { type: 'setBlock'; profile: ProfileSummary; isBlocked: boolean }
  | { type: 'setLike'; visitId: string; isLiked: boolean }
  | { type: 'addComment'; visitId: string; commentId: string; text: string }
  | { type: 'deleteComment'; visitId: string; commentId: string }
  | { type: 'report'; report: RequestBody<'post', '/reports'> };

export type MutationOf<Type extends Mutation['type']> = Extract<Mutation, { type: Type }>;

export interface Rejection {
  code: string;
  /** Written for the member. */
  message: string;
}

export interface QueueEntry {
  id: number;
  mutation: Mutation;
  /** An ISO 8601 timestamp. */
  queuedAt: string;
  /** An accepted entry stays until the app has read its effect back from the server. */
  status: 'waiting' | 'accepted' | 'rejected';
  /** Set before the first attempt: from then on the server may have applied the mutation. */
  wasSent: boolean;
  serverErrorCount: number;
  rejection: Rejection | null;
}

export type Queue = readonly QueueEntry[];
