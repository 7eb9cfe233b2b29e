import type {ReactNode, Ref} from 'react';
import {ScrollView} from 'react-native';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';
import {useScrollProps, type RefreshProps} from './useScrollProps';

interface ScreenProps extends ScreenFrameProps, RefreshProps {
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  onRefresh,
  scrollRef,
  ...frameProps
}: ScreenProps) {
  const scrollProps = useScrollProps({onRefresh});
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView ref={scrollRef} {...scrollProps}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
