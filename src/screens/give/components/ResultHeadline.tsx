import type {Icon} from 'iconsax-react-nativejs';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CelebrationBadge} from '../../../components/art/CelebrationBadge';

interface ResultHeadlineProps {
  icon: Icon;
  title: string;
  message: string;
}

export function ResultHeadline({icon, title, message}: ResultHeadlineProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View className="gap-2">
      <CelebrationBadge icon={icon} hue="violet" />
      <AppText variant="title" role="heading" className="text-center">
        {title}
      </AppText>
      <AppText className="text-center">{message}</AppText>
    </View>
  );
}
