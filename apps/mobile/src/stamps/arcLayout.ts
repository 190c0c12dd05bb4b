const MAX_ARC_LENGTH = 15;

/** Latin, Greek and Cyrillic letters keep their form when drawn one by one; other scripts join. */
const ARC_CHARACTERS = /^[\u0020-\u024f\u0370-\u052f\u1e00-\u1fff\u2010-\u2026]+$/;

interface ArcCharacter {
  character: string;
  /** Degrees from the middle of the text, negative before it. */
  angle: number;
}

export function canDrawOnArc(text: string): boolean {
  return text.length <= MAX_ARC_LENGTH && ARC_CHARACTERS.test(text);
}

export function truncateForArc(text: string): string {
  return text.length <= MAX_ARC_LENGTH ? text : `${text.slice(0, MAX_ARC_LENGTH - 1).trimEnd()}…`;
}

export function layOutArc(text: string, degreesPerCharacter: number): ArcCharacter[] {
  const characters = Array.from(text.toUpperCase());
  const middleIndex = (characters.length - 1) / 2;
  return characters.map((character, index) => ({
    character,
    angle: (index - middleIndex) * degreesPerCharacter,
  }));
}
