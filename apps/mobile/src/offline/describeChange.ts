import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui';
import { formatRelativeDate, getToday } from '@/lib/calendarDate';
import { SAVE_STATE_LABELS } from '@/map/saveStates';

import type { Snapshot } from './snapshot';
import { isPendingPhoto, type Mutation, type OwnData, type PendingPhoto } from './types';

const REPORT_SUBJECTS = {
  cafe: 'A café',
  comment: 'A comment',
  photo: 'A photo',
  profile: 'A member',
  visit: 'A visit',
};

/** A queued mutation in the member's words. */
export interface ChangeDescription {
  icon: IconName;
  /** What the member did, such as "New visit". */
  action: string;
  /** The café or member that it concerns. */
  subject: string;
  /** What the member wrote. */
  text?: string | null;
  photos?: PendingPhoto[];
  editHref?: Href;
}

/** `snapshot` names the visits that `ownData` no longer holds because their deletion is queued. */
export function describeChange(
  mutation: Mutation,
  ownData: OwnData,
  snapshot: Snapshot,
): ChangeDescription {
  const getCafeName = (cafeId: string) => ownData.cafes.get(cafeId)?.name ?? 'A café';
  const findVisit = (id: string) => ownData.visits.get(id) ?? ownData.rejectedVisits.get(id);

  function getVisitName(visitId: string) {
    const visit = findVisit(visitId) ?? snapshot.visits.get(visitId);
    if (!visit) return 'A visit';
    return `${getCafeName(visit.cafeId)}, ${formatRelativeDate(visit.visitedOn, getToday())}`;
  }

  function describeOwnVisit(visitId: string): Pick<ChangeDescription, 'subject' | 'editHref'> {
    return {
      subject: getVisitName(visitId),
      editHref: findVisit(visitId) ? `/visits/${visitId}/edit` : undefined,
    };
  }

  switch (mutation.type) {
    case 'addCafe':
      return { icon: 'map-marker-plus', action: 'New café', subject: mutation.cafe.name };
    case 'saveCafe': {
      const action = `Save as “${SAVE_STATE_LABELS[mutation.state]}”`;
      return { icon: 'bookmark', action, subject: mutation.cafe.name };
    }
    case 'setCafeNote':
      return {
        icon: 'note-edit',
        action: 'Private note',
        subject: getCafeName(mutation.cafeId),
        text: mutation.note,
        editHref: `/cafes/${mutation.cafeId}/note`,
      };
    case 'unsaveCafe':
      return {
        icon: 'bookmark-off',
        action: 'Remove from map',
        subject: getCafeName(mutation.cafeId),
      };
    case 'createVisit':
      return {
        ...describeOwnVisit(mutation.visitId),
        icon: 'stamper',
        action: 'New visit',
        text: mutation.fields.note,
        photos: findVisit(mutation.visitId)?.photos.filter(isPendingPhoto),
      };
    case 'updateVisit': {
      const text = mutation.changes.note;
      return {
        ...describeOwnVisit(mutation.visitId),
        icon: 'pencil',
        action: 'Edited visit',
        text,
      };
    }
    case 'deleteVisit':
      return { icon: 'delete', action: 'Delete visit', subject: getVisitName(mutation.visitId) };
    case 'addPhoto': {
      const photos = [mutation.photo];
      return { ...describeOwnVisit(mutation.visitId), icon: 'camera', action: 'New photo', photos };
    }
    case 'deletePhoto':
      return { icon: 'delete', action: 'Delete photo', subject: getVisitName(mutation.visitId) };
    case 'setFollow': {
      const action = mutation.isFollowing ? 'Follow' : 'Unfollow';
      return { icon: 'account', action, subject: mutation.profile.displayName };
    }
    case 'setFollower': {
      const action = mutation.isApproved ? 'Approve follower' : 'Remove follower';
      return { icon: 'account', action, subject: mutation.profile.displayName };
    }
    case 'setBlock': {
      const action = mutation.isBlocked ? 'Block' : 'Unblock';
      return { icon: 'account-cancel', action, subject: mutation.profile.displayName };
    }
    case 'setLike': {
      const action = mutation.isLiked ? 'Like' : 'Remove like';
      return { icon: 'heart', action, subject: getVisitName(mutation.visitId) };
    }
    case 'addComment': {
      const subject = getVisitName(mutation.visitId);
      return { icon: 'comment', action: 'Comment', subject, text: mutation.text };
    }
    case 'deleteComment':
      return { icon: 'delete', action: 'Delete comment', subject: getVisitName(mutation.visitId) };
    case 'report': {
      const { targetType, details } = mutation.report;
      return {
        icon: 'flag',
        action: 'Report',
        subject: REPORT_SUBJECTS[targetType],
        text: details,
      };
    }
  }
}
