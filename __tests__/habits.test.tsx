import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import {
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  ScrollView,
  Text,
  TextInput,
} from 'react-native';

import { FormScroll } from '@/components/ui/form-scroll';
import { Page } from '@/components/ui/page';
import { speak, translator } from '@/lib/text/translator';

const KEYBOARD = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };
const keyboard = event => act(async () => DeviceEventEmitter.emit(event, KEYBOARD));

beforeAll(() => speak('en'));
afterEach(async () => {
  await keyboard('keyboardDidHide');
  jest.restoreAllMocks();
});

function showPage(onBack, isFocused = () => true) {
  render(
    <I18nextProvider i18n={translator}>
      <NavigationContext value={{ isFocused }}>
        <Page onBack={onBack}>
          <Text>Form</Text>
        </Page>
      </NavigationContext>
    </I18nextProvider>,
  );
}

test.each([
  ['under the keyboard is brought above it', { top: 600, height: 60 }, [[{ y: 376 }]]],
  ['taller than the room shows its beginning', { top: 600, height: 400 }, [[{ y: 600 }]]],
  ['in view stays where it is', { top: 200, height: 60 }, []],
])('a field %s', async (_, { top, height }, scrolls) => {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, report) => report(0, top, 350, height) });
  render(<FormScroll testID="form" />);
  const { props, instance } = screen.UNSAFE_getByType(ScrollView);
  // Jest's ScrollView has no inner view.
  props.innerViewRef.current = {};
  instance.scrollTo.mockClear();
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  await keyboard('keyboardDidShow');
  expect(instance.scrollTo.mock.calls).toEqual(scrolls);
});

test.each([
  ['keeps its Back button upright', 844, 1],
  ['gives the field that room sideways', 390, 0],
])('with the keyboard open, a page %s', async (_, height, buttons) => {
  Dimensions.set({ window: { width: 1234 - height, height, scale: 3, fontScale: 1 } });
  showPage(jest.fn());
  await keyboard('keyboardDidShow');
  expect(screen.queryAllByRole('button', { name: 'Back' })).toHaveLength(buttons);
  await keyboard('keyboardDidHide');
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('Android’s Back does what the page’s own does, unless another screen lies on top', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const handleBack = jest.fn();
  showPage(handleBack, jest.fn().mockReturnValueOnce(false).mockReturnValue(true));
  const [, pressBack] = listening.mock.calls.at(-1);
  expect([pressBack(), pressBack()]).toEqual([false, true]);
  expect(handleBack).toHaveBeenCalledTimes(1);
});
