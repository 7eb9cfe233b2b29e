import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../AppText';
import {PillButton} from '../buttons/PillButton';

export interface SectionProps {
  title: string;
  onShowAll?: () => void;
  children?: ReactNode;
}

export function Section({title, onShowAll, children}: SectionProps) {
  const {t} = useTranslation();
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-5 pt-1">
        <AppText variant="heading" role="heading" className="shrink">
          {title}
        </AppText>
        {onShowAll && (
          <PillButton
            variant="text"
            label={t('common.showAll')}
            accessibilityLabel={t('common.showAllOf', {title})}
            onPress={onShowAll}
            className="-mx-5"
          />
        )}
      </View>
      {children}
    </View>
  );
}
