import {focusManager} from '@tanstack/react-query';
import {colorScheme} from 'nativewind';
import {InteractionManager} from 'react-native';
import type {RuntimeLoader} from '../../src/runtime/appRuntime';
import {refreshQueries} from '../../src/runtime/queryClient';
import {i18n} from '../../src/utils/i18n';
import {subscribeToField} from './phoneState';
import {applyTextSize} from './textScaling';

const FRAME_DURATION_MS = 16;

const rootElement = document.documentElement;

// In a browser, NativeWind sets its `dark` class only for an explicit choice, not for the system's scheme.
function applyColorScheme(): void {
  rootElement.classList.toggle('dark', colorScheme.get() === 'dark');
}

/** Does for the page what a phone's system does for an app. */
export function bindPageToPhone(loadRuntime: RuntimeLoader): void {
  applyColorScheme();
  new MutationObserver(applyColorScheme).observe(rootElement, {
    attributeFilter: ['class', 'lang'],
  });
  matchMedia('(prefers-color-scheme: dark)').addEventListener(
    'change',
    applyColorScheme,
  );
  i18n.on('languageChanged', language =>
    rootElement.setAttribute('lang', language),
  );

  // A phone's lists mount rows from a timer. Without a deadline, react-native-web waits for an idle
  // callback instead, which Chromium can withhold after a scroll.
  InteractionManager.setDeadline(FRAME_DURATION_MS);

  applyTextSize();
  subscribeToField('textSize', applyTextSize);
  subscribeToField('deviceClass', () => location.reload());
  subscribeToField('platform', () => location.reload());

  // On a phone these change while the app is in the background.
  for (const field of [
    'healthAccess',
    'locationAccess',
    'notificationAccess',
    'clockOffsetMs',
  ] as const) {
    subscribeToField(field, async () => {
      void refreshQueries((await loadRuntime()).queryClient);
      focusManager.onFocus();
    });
  }
}
