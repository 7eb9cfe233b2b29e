import {MIN_DRAW_AGE} from '@michikusa/core/rules/eligibility';
import {CLAIM_PERIOD_DAYS} from '@michikusa/core/rules/prizes';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import People from 'iconsax-react-nativejs/dist/esm/People';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppIcon} from '../../../components/AppIcon';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Section} from '../../../components/layout/Section';
import {formatHash} from '../../../utils/helpers/formatHash';
import {useCity} from '../../../utils/hooks/city/useCity';
import {useLocalizedName} from '../../../utils/hooks/city/useLocalizedName';
import {SelectableValue} from '../../draws/components/SelectableValue';
import {DetailRow} from './DetailRow';

const RULES = [
  {name: 'eligibility', icon: People},
  {name: 'chances', icon: Ticket},
  {name: 'notification', icon: Notification},
] as const;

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
        <AppText tone="secondary">
          {t('give.rules.terms', {days: CLAIM_PERIOD_DAYS})}
        </AppText>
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
        <SelectableValue
          testID="seed-hash"
          label={t('draws.method.seedHash.label')}
          value={formatHash(seedHash)}
        />
      </Card>
    </Section>
  );
}
