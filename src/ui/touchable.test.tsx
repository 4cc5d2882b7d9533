import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './touchable';

let now = 0;

function tap(label: string, afterMs: number, pageX = 100) {
  const control = screen.getByLabelText(label);
  now += afterMs;
  control.props.onTouchStart({ timeStamp: now, nativeEvent: { changedTouches: [{ pageX, pageY: 100 }] } });
  fireEvent.press(control);
}

it('takes a later tap, one elsewhere and a screen reader’s, but not the second of a double tap', () => {
  const pressed: string[] = [];
  render(
    <>
      {['first', 'slid under', 'beside', 'later', 'read out'].map((label) => (
        <Touchable key={label} aria-label={label} onPress={() => pressed.push(label)} />
      ))}
    </>,
  );
  tap('first', 1000);
  tap('slid under', 150, 108);
  tap('beside', 100, 144);
  tap('later', 500, 144);
  fireEvent.press(screen.getByLabelText('read out'));
  expect(pressed).toEqual(['first', 'beside', 'later', 'read out']);
});

it('takes no tap until the work of the last one has ended', async () => {
  const endings: (() => void)[] = [];
  render(<Touchable aria-label="Save" onPress={() => new Promise<void>((end) => endings.push(end))} />);
  tap('Save', 1000);
  tap('Save', 1000);
  expect(endings).toHaveLength(1);
  await act(async () => endings[0]!());
  tap('Save', 1000);
  expect(endings).toHaveLength(2);
});
