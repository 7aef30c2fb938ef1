import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dialog } from './Dialog';

function confirmThenGoBack(props) {
  const onPress = jest.fn();
  const onClose = jest.fn();
  render(
    <Dialog
      visible
      icon="trash"
      title="Delete job?"
      confirm={{ label: 'Delete', onPress }}
      onClose={onClose}
      {...props}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent(screen.getByRole('heading', { name: 'Delete job?' }), 'requestClose');
  return { confirmed: onPress.mock.calls.length, closed: onClose.mock.calls.length };
}

test('its button confirms, and the back button closes it', () => {
  expect(confirmThenGoBack({})).toEqual({ confirmed: 1, closed: 1 });
});

test('while busy it neither confirms again nor closes', () => {
  expect(confirmThenGoBack({ busy: true })).toEqual({ confirmed: 0, closed: 0 });
});

test('an error without a known code never shows its own message', () => {
  confirmThenGoBack({ error: Object.assign(new Error('socket hang up'), { code: 'constructor' }) });
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
