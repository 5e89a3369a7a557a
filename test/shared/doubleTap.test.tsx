import { fireEvent, render, screen } from '@testing-library/react-native';
import { createAppServices } from '../../src/app/createAppServices';
import { Button } from '../../src/shared/components/Button';
import { HeaderMenu } from '../../src/shared/components/HeaderMenu';
import { IconButton } from '../../src/shared/components/IconButton';
import { createTestPlatform } from '../support/createTestPlatform';
import { TestProviders } from '../support/TestProviders';

let pressedNames: string[];
let testStartMs = 0;

function tapButton(name: string, elapsedMs: number, offsetY = 0) {
  fireEvent.press(screen.getByLabelText(name), {
    timeStamp: testStartMs + elapsedMs,
    nativeEvent: { pageX: 195, pageY: 700 + offsetY },
  });
}

beforeEach(async () => {
  pressedNames = [];
  testStartMs += 10_000;
  const recordPress = (name: string) => () => pressedNames.push(name);
  render(
    <TestProviders services={createAppServices(await createTestPlatform())}>
      <HeaderMenu onClose={recordPress('Close')}>
        <Button label="Continue" onPress={recordPress('Continue')} />
        <Button label="Start" onPress={recordPress('Start')} />
        <IconButton
          isRepeatable
          icon="chevron-right"
          accessibilityLabel="Next"
          onPress={recordPress('Next')}
        />
      </HeaderMenu>
    </TestProviders>,
  );
});

it.each([
  ['the same button', 'Continue'],
  ['another button', 'Start'],
  ['a repeatable button', 'Next'],
  ['a backdrop', 'Close'],
])('ignores a second tap that lands on %s', (_description, name) => {
  tapButton('Continue', 0);
  tapButton(name, 200);

  expect(pressedNames).toEqual(['Continue']);
});

it.each([
  [499, 31, ['Continue']],
  [500, 0, ['Continue', 'Start']],
  [100, 32, ['Continue', 'Start']],
])(
  'for taps %d ms and %d points apart, presses %j',
  (elapsedMs, offsetY, expected) => {
    tapButton('Continue', 0);
    tapButton('Start', elapsedMs, offsetY);

    expect(pressedNames).toEqual(expected);
  },
);

it('does not extend the timeout on an ignored tap', () => {
  tapButton('Continue', 0);
  tapButton('Continue', 300);
  tapButton('Continue', 600);

  expect(pressedNames).toEqual(['Continue', 'Continue']);
});

it('accepts both taps on a repeatable button', () => {
  tapButton('Next', 0);
  tapButton('Next', 200);

  expect(pressedNames).toEqual(['Next', 'Next']);
});

it("accepts a screen reader's press directly after a tap", () => {
  tapButton('Continue', 0);
  fireEvent.press(screen.getByLabelText('Start'), {
    timeStamp: testStartMs + 200,
    nativeEvent: {},
  });

  expect(pressedNames).toEqual(['Continue', 'Start']);
});
