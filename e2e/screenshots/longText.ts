import { randomUUID } from 'node:crypto';

import { createOnboardedMember, type Member } from '../support/members';
import { addCafe, followMember, logVisit } from '../support/records';
import { STACK } from '../support/stack';

/** Santo Domingo de los Colorados: a long name, far from the demo data. */
export const LONG_TEXT_POSITION = { lat: -0.253, lng: -79.1754 };
export const LONG_CAFE_NAME =
  'The Extraordinarily Long-Named Kaffeerösterei, Bakery & Reading Room of Old Town';
export const LONG_NOTE =
  'Donaudampfschifffahrtsgesellschaftskapitänsfrühstück ☕️🥐 深煎りの豆をネルドリップで淹れてくれる。 กาแฟหอมมากและร้านเงียบสงบ قهوة ممتازة وخدمة سريعة';
const LONG_DRINK = 'Double oat-milk cortado with cardamom ☕️';
const FOREIGN_CAFE_NAMES = [
  '喫茶つばめ 自家焙煎珈琲店',
  'ร้านกาแฟบ้านริมน้ำเจ้าพระยา',
  'مقهى الفيشاوي القديم',
  '☕️🌿 Mañana',
];

/** The visit is for followers only, so that it stays out of the demo members' screens. */
async function logCommentedVisit(author: Member, commenter: Member, cafe: { id: string }) {
  const fields = { drink: LONG_DRINK, note: LONG_NOTE, visibility: 'followers' } as const;
  const visit = await logVisit(author, cafe, fields);
  await commenter.api.post('/visits/{visit_id}/comments', {
    path: { visit_id: visit.id },
    body: { id: randomUUID(), text: LONG_NOTE },
  });
  return visit;
}

/** Creates two members who follow each other, with long or foreign text in every field. */
export async function createLongTextRecords() {
  const viewer = await createOnboardedMember(STACK, {
    displayName: 'Maximiliane Wolfeschlegelstein',
  });
  const friend = await createOnboardedMember(STACK, {
    displayName: 'عبد الرحمن بن محمد الهاشمي 🌙',
  });
  await followMember(viewer, friend);
  await followMember(friend, viewer);

  for (const [index, name] of FOREIGN_CAFE_NAMES.entries()) {
    const lat = LONG_TEXT_POSITION.lat + (index + 1) / 400;
    const foreignCafe = await addCafe(viewer, { ...LONG_TEXT_POSITION, name, lat });
    await logCommentedVisit(viewer, friend, foreignCafe);
  }
  const cafe = await addCafe(viewer, { ...LONG_TEXT_POSITION, name: LONG_CAFE_NAME });
  const ownVisit = await logCommentedVisit(viewer, friend, cafe);
  const visit = await logCommentedVisit(friend, viewer, cafe);
  await viewer.api.patch('/saved-cafes/{cafe_id}', {
    path: { cafe_id: cafe.id },
    body: { note: LONG_NOTE },
  });

  const ids = {
    longTextMember: friend.me.id,
    longTextCafe: cafe.id,
    longTextVisit: visit.id,
    longTextOwnVisit: ownVisit.id,
  };
  return { viewer, ids };
}
