import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {useState} from 'react';
import {
  DeviceEventEmitter,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import {CodeEntry} from '../../src/components/form/CodeEntry';
import {Screen} from '../../src/components/layout/Screen';
import {fillField} from './support/testPhone';

function CodeForm(props) {
  const [code, setCode] = useState('');
  return (
    <CodeEntry
      accessibilityLabel="code"
      length={6}
      characterSet="alphanumeric"
      value={code}
      onChange={setCode}
      onComplete={() => {}}
      {...props}
    />
  );
}

describe('code entry', () => {
  test.each(['ａｃ', 'acd', '3あ'])(
    'leaves the composing text %s unchanged',
    async text => {
      await renderAsync(<CodeForm />);
      await fillField('code', text);
      expect(screen.getByLabelText('code')).toHaveDisplayValue(text);
    },
  );

  test('drops characters beyond the length', async () => {
    await renderAsync(<CodeForm />);
    await fillField('code', 'ACD3479');
    expect(screen.getByLabelText('code')).toHaveDisplayValue('ACD347');
  });

  test('submits the normalised code once, although the composition ends later', async () => {
    const onComplete = jest.fn();
    await renderAsync(<CodeForm onComplete={onComplete} />);
    await fillField('code', 'ａｃｄ３４７');
    await fillField('code', 'acd347');
    expect(onComplete.mock.calls).toEqual([['ACD347']]);
  });

  test("opens this platform's Latin keyboard for letters", async () => {
    await renderAsync(<CodeForm />);
    expect(screen.getByLabelText('code')).toHaveProp(
      'keyboardType',
      Platform.select({ios: 'ascii-capable', android: 'visible-password'}),
    );
  });

  test('offers autofill for digits', async () => {
    await renderAsync(<CodeForm characterSet="digits" />);
    expect(screen.getByLabelText('code')).toHaveProp(
      'autoComplete',
      'one-time-code',
    );
  });
});

describe('the keyboard', () => {
  /** Shrinks the viewport to 300 with a focused input of height 100, and returns the scroll requests. */
  async function showKeyboard(inputTop) {
    await renderAsync(<Screen hue="lime" />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const scrollTo = jest.fn();
    Object.assign(scrollView.instance, {
      scrollTo,
      getNativeScrollRef: () => ({}),
    });
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 280, 100),
    });
    await fireEventAsync(scrollView, 'layout', {
      nativeEvent: {layout: {height: 300}},
    });
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
    return scrollTo.mock.calls;
  }

  test('scrolls a covered input into view', async () => {
    // React Native's Jest preset has a font scale of 2, which doubles the clearance to 64.
    expect(await showKeyboard(400)).toEqual([[{y: 264}]]);
  });

  test('does not move a visible input', async () => {
    expect(await showKeyboard(50)).toEqual([]);
  });
});
