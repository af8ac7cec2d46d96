import {isHiddenFromAccessibility, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

type HostElement = typeof screen.container;

export type Name = string | RegExp;

const BIDI_ISOLATES = /[\u2066-\u2069]/g;
const NO_BREAK_SPACE = '\u00a0';

/** Removes the characters that only affect layout. */
export function normalizeText(text: string): string {
  return text.replace(BIDI_ISOLATES, '').replaceAll(NO_BREAK_SPACE, ' ');
}

export function getTextContent(node: HostElement | string): string {
  return typeof node === 'string' ? normalizeText(node) : node.children.map(getTextContent).join('');
}

/** Returns each text of the focused screen, in reading order. */
export function listTexts(): string[] {
  return screen.container
    .queryAll(element => element.type === 'Text' && element.parent?.type !== 'Text')
    .filter(element => !isHiddenFromAccessibility(element))
    .map(getTextContent);
}

/** Returns the text that follows `label`, such as the amount of a row. */
export function getValueAfter(label: string): string | undefined {
  const texts = listTexts();
  return texts.includes(label) ? texts[texts.indexOf(label) + 1] : undefined;
}

export function listAnnouncements(): string[] {
  const {calls} = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
  return calls.map(([message]) => normalizeText(message));
}

/** An open sheet covers the screen, so only its controls can be reached. */
export function getControl(role: 'button' | 'radio' | 'tab', name: Name): HostElement {
  const [sheet] = screen.container.queryAll(element => element.props.role === 'dialog');
  return within(sheet ?? screen.container).getByRole(role, {name});
}

export function getButton(name: Name): HostElement {
  return getControl('button', name);
}
