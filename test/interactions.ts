import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

/** Presses the last match, which is the one in an open dialog if there is any. */
export function pressButton(name: Name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

export function openTab(name: Name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

export function selectOption(name: Name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

export function toggleCheckbox(name: Name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

export function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel))
    fireEvent.changeText(getField(label), text);
}

export function getNativeSlider(rail: 'Front rail' | 'Rear rail') {
  return screen.getByLabelText(`${rail} position`).findByType('RNCSlider');
}

export function moveSlider(rail: 'Front rail' | 'Rear rail', value: number) {
  fireEvent(getNativeSlider(rail), 'valueChange', value);
}

export function requestRowDeletion(name: Name) {
  fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

/** Returns "<title>, <verdict>" for each list row that matches `pattern`, in screen order. */
export function listRowSummaries(pattern: RegExp): string[] {
  return screen.queryAllByRole('button', { name: pattern }).map(row => {
    const [title, ...details] = row.props.accessibilityLabel.split(', ');
    return [title, ...details.filter(detail => /^(OK|Caution|NG)$/.test(detail))].join(', ');
  });
}

/** Returns the verdict in the Checker's banner, or undefined when there is none. */
export function getVerdict() {
  return screen
    .queryByLabelText(/^Verdict: /)
    ?.props.accessibilityLabel.match(/^Verdict: (\w+)/)[1];
}
