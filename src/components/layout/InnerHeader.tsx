import ArrowLeft from 'iconsax-react-nativejs/dist/esm/ArrowLeft';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {AppText} from '../AppText';
import {RoundButton} from '../buttons/RoundButton';
import {PAGE_COLUMN_CLASS} from './ScreenFrame';

interface InnerHeaderProps {
  title: string;
  hasBackButton?: boolean;
  /** A `RoundButton`. */
  action?: ReactNode;
}

export function InnerHeader({
  title,
  hasBackButton = true,
  action,
}: InnerHeaderProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  // A link can open a screen with nothing beneath it; back then leads to the stack's first screen.
  function goBack() {
    const [firstRouteName] = navigation.getState().routeNames;
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else if (firstRouteName) {
      navigation.reset({routes: [{name: firstRouteName}]});
    }
  }

  return (
    <View
      className={`min-h-16 flex-row items-center gap-2 py-2 ${PAGE_COLUMN_CLASS}`}
      style={{marginTop: insets.top}}
    >
      <View className="w-12">
        {hasBackButton && (
          <RoundButton
            icon={ArrowLeft}
            accessibilityLabel={t('common.back')}
            onPress={goBack}
          />
        )}
      </View>
      <AppText
        variant="header"
        role="heading"
        numberOfLines={2}
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className="w-12">{action}</View>
    </View>
  );
}
