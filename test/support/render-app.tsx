import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { AppDependencies } from '@/adapters/app-dependencies';
import { App } from '@/App';
import type { DiaryRecords } from '@/types/records';

import { createTestDevice, type TestDevice } from './test-device';

const FLUSH_POLL_COUNT = 12;

/** Starts the whole app on a new device that holds `records`, and returns the device. */
export async function renderApp(
  records?: Partial<DiaryRecords>,
  overrides?: Partial<AppDependencies>,
): Promise<TestDevice> {
  const device = await createTestDevice(records, overrides);
  await launchApp(device);
  return device;
}

export async function launchApp(device: AppDependencies): Promise<void> {
  render(<App dependencies={device} />);
  await flushUpdates();
}

/** Terminates the app and starts it a minute later on the same database and files. */
export async function restartApp(device: TestDevice): Promise<void> {
  screen.unmount();
  device.clock.nowMs += 60_000;
  await launchApp(device);
}

/** Lets the pending queries, timers and renders run, each of which can schedule another. */
export async function flushUpdates(): Promise<void> {
  let pollCount = 0;
  await waitFor(
    () => {
      if (++pollCount < FLUSH_POLL_COUNT) throw new Error(`Only ${pollCount} polls have run`);
    },
    { interval: 2 },
  );
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function pressTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Replaces the text of the input whose label is `label`. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
