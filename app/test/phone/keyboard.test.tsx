import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { TextField } from '@/components/ui/TextField';

const VIEWPORT = { top: 100, height: 300 };
const FIELD_HEIGHT = 80;

function createMeasureFunction({ top, height }) {
  return (callback) => callback(0, top, 390, height);
}

/** Focuses a field at `fieldTop` in the window, shows the keyboard and returns the `scrollTo` mock. */
function focusField({ fieldTop, scrollOffset }) {
  render(
    <FormScrollView testID="form">
      <TextField label="Note" />
    </FormScrollView>,
  );
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    measureInWindow: createMeasureFunction(VIEWPORT),
  });
  View.prototype.measureInWindow.mockImplementation(
    createMeasureFunction({ top: fieldTop, height: FIELD_HEIGHT }),
  );
  fireEvent.scroll(screen.getByTestId('form'), {
    nativeEvent: { contentOffset: { y: scrollOffset } },
  });
  fireEvent(screen.getByLabelText('Note'), 'focus');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return ScrollView.prototype.scrollTo;
}

beforeEach(() => jest.clearAllMocks());

test('a field under the keyboard scrolls above it', () => {
  expect(focusField({ fieldTop: 500, scrollOffset: 40 })).toHaveBeenCalledWith({ y: 232 });
});

test('a visible field does not scroll', () => {
  expect(focusField({ fieldTop: 150, scrollOffset: 40 })).not.toHaveBeenCalled();
});
