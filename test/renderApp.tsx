import './patchCanvasKit';

import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import type { CheckInput } from '../src/lib/fit/schemas';
import { createCheckerValues } from '../src/lib/forms/createFormValues';
import type { RecordBatch } from '../src/lib/storage/createRepository';
import { createTestServices, type TestContext } from './createTestServices';

// Timers advance only inside waitFor and findBy, so no test depends on the speed of the machine.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

// React Native's TextInput mock lacks this native method.
TextInput.prototype.setSelection = jest.fn();

interface RenderOptions extends Partial<RecordBatch> {
  /** The figures that the Checker opens with. */
  input?: CheckInput;
  /** Decoding the fonts is slow, so they stay pending unless a test needs an image. */
  hasFonts?: boolean;
  /** Runs before the first render. */
  configureContext?(context: TestContext): unknown;
}

async function mountApp({ services }: TestContext) {
  render(<App services={services} />);
  // Flushes the startup reads, which all resolve as microtasks.
  await act(async () => {});
}

export async function renderApp({
  devices = [],
  checks = [],
  input,
  hasFonts = false,
  configureContext,
}: RenderOptions = {}) {
  const context = await createTestServices();
  await context.repository.importRecords({ devices, checks });
  if (input) await context.repository.setDraft(createCheckerValues(input));
  if (!hasFonts) context.services.readFontBase64.mockReturnValue(new Promise(() => {}));
  await configureContext?.(context);
  await mountApp(context);
  return context;
}

export async function restartApp(context: TestContext) {
  screen.unmount();
  await mountApp(context);
}
