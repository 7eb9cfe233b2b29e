import {View} from 'react-native';
import {BrandMark} from '../../components/art/BrandMark';
import {
  StateMessage,
  type StateMessageProps,
} from '../../components/feedback/StateMessage';
import {Screen} from '../../components/layout/Screen';

/** Replaces the whole app with one message. It needs neither the runtime nor a navigator. */
export function BlockingScreen(props: StateMessageProps) {
  return (
    <Screen hue="lime">
      <BrandMark size={48} />
      <View className="grow justify-center pb-16">
        <StateMessage {...props} />
      </View>
    </Screen>
  );
}
