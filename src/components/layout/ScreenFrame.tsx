import type {Hue} from '@michikusa/core/brand/palette';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glow} from '../art/Glow';

const FOOTER_PADDING = 16;

export const PAGE_COLUMN_CLASS = 'w-full max-w-page self-center px-5';

export interface ScreenFrameProps {
  /** A `MainHeader` on a tab, otherwise an `InnerHeader`. */
  header?: ReactNode;
  /** The area's colour. */
  hue: Hue;
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
}

export function ScreenFrame({
  header,
  hue,
  footer,
  children,
}: ScreenFrameProps & {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's inset goes behind it.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      className="flex-1 bg-canvas dark:bg-canvas-dark"
    >
      <View className="absolute inset-x-0 top-0 h-96">
        <Glow hue={hue} />
      </View>
      {header ?? <View style={{height: insets.top}} />}
      {children}
      {footer ? (
        <View
          className={`gap-3 pt-3 ${PAGE_COLUMN_CLASS}`}
          style={{paddingBottom: insets.bottom + FOOTER_PADDING}}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
