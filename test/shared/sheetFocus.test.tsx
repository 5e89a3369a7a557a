import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactNode } from 'react';
import { Modal, TextInput } from 'react-native';
import { createAppServices } from '../../src/app/createAppServices';
import type { AppServices } from '../../src/services/appServices';
import { BottomSheet } from '../../src/shared/components/BottomSheet';
import { TextField } from '../../src/shared/components/TextField';
import { createTestPlatform } from '../support/createTestPlatform';
import { TestProviders } from '../support/TestProviders';

const FOCUSED_FIELD = <TextField autoFocus label="Name" />;
const focusInput = jest.mocked(TextInput.prototype.focus);

let services: AppServices;

function createSheet(children: ReactNode, isVisible = true) {
  return (
    <TestProviders services={services}>
      <BottomSheet isVisible={isVisible} title="Rename" onClose={jest.fn()}>
        {children}
      </BottomSheet>
    </TestProviders>
  );
}

function showModal() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
}

/** A native input with `autoFocus` requests the focus as soon as it is attached. */
function hasRequestedFocus(): boolean {
  const { autoFocus } = screen.UNSAFE_getByType(TextInput).props;
  return autoFocus === true || focusInput.mock.calls.length > 0;
}

beforeEach(async () => {
  services = createAppServices(await createTestPlatform());
  focusInput.mockClear();
});

it("requests no focus before the sheet's window is shown", () => {
  render(createSheet(FOCUSED_FIELD));
  expect(hasRequestedFocus()).toBe(false);
});

it('requests the focus once the window is shown', () => {
  render(createSheet(FOCUSED_FIELD));
  showModal();
  expect(focusInput).toHaveBeenCalledTimes(1);
});

it('waits for the window again when the sheet reopens', () => {
  render(createSheet(FOCUSED_FIELD));
  showModal();
  screen.rerender(createSheet(FOCUSED_FIELD, false));
  focusInput.mockClear();

  screen.rerender(createSheet(FOCUSED_FIELD));

  expect(hasRequestedFocus()).toBe(false);
});

it('focuses a field that appears in an open sheet', () => {
  render(createSheet(null));
  showModal();
  screen.rerender(createSheet(FOCUSED_FIELD));
  expect(hasRequestedFocus()).toBe(true);
});

it('does not focus a field without autoFocus', () => {
  render(createSheet(<TextField label="Name" />));
  showModal();
  expect(hasRequestedFocus()).toBe(false);
});

it('focuses a field outside a sheet at once', () => {
  render(FOCUSED_FIELD);
  expect(hasRequestedFocus()).toBe(true);
});

it('lets a form focus a field through its ref', () => {
  const ref = createRef<TextInput>();
  render(createSheet(<TextField ref={ref} label="Name" />));
  ref.current!.focus();
  expect(hasRequestedFocus()).toBe(true);
});
