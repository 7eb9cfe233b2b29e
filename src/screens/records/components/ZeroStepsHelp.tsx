import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {announceError} from '../../../components/feedback/toast';
import {Section} from '../../../components/layout/Section';
import {Tag} from '../../../components/Tag';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';

const HELP_TOPICS = ['permission', 'recording', 'background'] as const;

export function ZeroStepsHelp() {
  const {t} = useTranslation();
  const {deviceSystem, stepSource} = useRuntime();
  const {platform} = deviceSystem;
  const instructionKeys = [
    ...HELP_TOPICS.map(topic => `${platform}.${topic}` as const),
    'retry' as const,
  ];
  return (
    <Section title={t('records.help.title')}>
      <Card className="gap-5">
        {instructionKeys.map((key, index) => (
          <View key={key} accessible className="gap-1.5">
            <Tag
              hue="sky"
              label={t('records.help.step', {number: index + 1})}
            />
            <AppText variant="strong">{t(`records.help.${key}.title`)}</AppText>
            <AppText>{t(`records.help.${key}.body`)}</AppText>
          </View>
        ))}
        <PillButton
          variant="outline"
          label={t(`records.help.${platform}.openSettings`)}
          onPress={() => stepSource.openSettings().catch(announceError)}
        />
      </Card>
      <AppText variant="caption" tone="secondary">
        {t('records.countingNote')}
      </AppText>
    </Section>
  );
}
