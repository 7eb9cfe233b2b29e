import type {GroupKind} from '@michikusa/core/rules/groups';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {Figure} from '../../../components/Figure';
import {PodiumArt} from './PodiumArt';

interface StandingCardProps {
  title: string;
  subject: GroupKind | 'walker';
  standing:
    {rank: number; rankedCount: number; stepsText: string} | null | undefined;
  children: ReactNode;
}

export function StandingCard({
  title,
  subject,
  standing,
  children,
}: StandingCardProps) {
  const {t} = useTranslation();
  return (
    <Card className="gap-2">
      <Glow hue="yellow" />
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View accessible testID="standing" className="shrink grow basis-[9rem]">
          <AppText variant="caption" tone="secondary">
            {title}
          </AppText>
          {standing ? (
            <>
              <Figure
                variant="display"
                value={t('ranking.rank', {rank: standing.rank})}
                unit={t(`ranking.outOf.${subject}`, {
                  count: standing.rankedCount,
                })}
              />
              <AppText variant="heading">{standing.stepsText}</AppText>
            </>
          ) : (
            <AppText variant="heading">{t('ranking.own.unranked')}</AppText>
          )}
        </View>
        <PodiumArt />
      </View>
      {children}
    </Card>
  );
}
