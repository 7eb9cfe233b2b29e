import {useRef, type ReactNode, type RefObject} from 'react';
import {ScrollView} from 'react-native';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {useFocusedInputScroll} from './useFocusedInputScroll';
import {useScrollProps, type RefreshProps} from './useScrollProps';

interface ScreenProps extends ScreenFrameProps, RefreshProps {
  children: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

export function Screen({
  children,
  onRefresh,
  scrollRef,
  ...frameProps
}: ScreenProps) {
  const ownScrollRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownScrollRef;
  const inputScrollProps = useFocusedInputScroll(ref);
  const scrollProps = useScrollProps({onRefresh});
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView ref={ref} {...scrollProps} {...inputScrollProps}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
