const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps a phone number or a signed amount in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Lets a name in either script keep its own direction without reordering the text around it. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

export function joinDetails(details: (string | null)[]): string {
  return details
    .filter(detail => detail !== null)
    .map(isolateText)
    .join(' · ');
}
