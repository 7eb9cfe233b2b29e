import {MIN_DRAW_AGE} from '@michikusa/core/rules/eligibility';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Section} from '../../../components/layout/Section';
import {useCity} from '../../../utils/hooks/city/useCity';
import {useLocalizedName} from '../../../utils/hooks/city/useLocalizedName';
import {DetailRow} from './DetailRow';

const RULES = [
  {name: 'eligibility', icon: Profile2User},
  {name: 'chances', icon: Ticket},
  {name: 'notification', icon: Notification},
] as const;

/** Splits a hash into groups of eight characters, so that it wraps and can be compared by eye. */
function formatHash(hash: string): string {
  return hash.replace(/(.{8})(?=.)/g, '$1 ');
}

export function DrawRules({seedHash}: {seedHash: string}) {
  const {t} = useTranslation();
  const city = useCity().data;
  const getLocalizedName = useLocalizedName();

  return (
    <Section title={t('give.rules.title')}>
      <Card>
        {RULES.map(({name, icon}) => (
          <View key={name} className="flex-row gap-3">
            <AppIcon icon={icon} tone="violet" />
            <AppText className="flex-1">
              {t(`give.rules.${name}`, {age: MIN_DRAW_AGE})}
            </AppText>
          </View>
        ))}
        <AppText tone="secondary">{t('give.rules.terms')}</AppText>
        <DetailRow
          label={t('give.rules.sponsor')}
          value={city ? getLocalizedName(city) : t('give.rules.city')}
        />
        <AppText variant="caption" tone="secondary">
          {t('give.rules.stores')}
        </AppText>
      </Card>
      <Card>
        <ListRow
          icon={ShieldTick}
          hue="green"
          title={t('give.rules.fairness')}
        />
        <AppText tone="secondary">
          {t('give.rules.fairnessExplanation')}
        </AppText>
        <View className="gap-1 rounded-2xl bg-subtle p-3 dark:bg-subtle-dark">
          <AppText variant="label">{t('give.rules.seedHash')}</AppText>
          <AppText testID="seed-hash" variant="caption" selectable>
            {formatHash(seedHash)}
          </AppText>
        </View>
      </Card>
    </Section>
  );
}
