import {
  MIN_COURSE_POINTS,
  MIN_SPOT_POINTS,
  SHARE_POINTS,
  SURVEY_POINTS,
} from '@michikusa/core/rules/awards';
import {
  calculateStepPoints,
  MAX_DAILY_STEPS,
  STEP_THRESHOLDS,
} from '@michikusa/core/rules/steps';
import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import type {TabParamList} from '../../navigation/tabs/tabs';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCity} from '../../utils/hooks/city/useCity';
import {DetailRow} from './components/DetailRow';
import {YearEndRow} from './components/YearEndRow';
import {LEDGER_KIND_STYLES} from './ledgerKinds';

export function EarningGuideScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const welcomePoints = useCity().data?.welcomePoints ?? 0;

  function openWalkTab(params: TabParamList['Walk']) {
    navigation.popTo('Tabs', {screen: 'Walk', params});
  }

  const courseAward = t('give.earning.atLeast', {points: MIN_COURSE_POINTS});
  const activities = [
    {
      kind: 'realCourse',
      award: courseAward,
      onPress: () => openWalkTab({section: 'courses'}),
    },
    {
      kind: 'virtualCourse',
      award: courseAward,
      onPress: () => openWalkTab({section: 'virtual'}),
    },
    {
      kind: 'stamp',
      award: t('give.earning.perSpot', {points: MIN_SPOT_POINTS}),
      onPress: () => openWalkTab({section: 'events'}),
    },
    {
      kind: 'event',
      award: t('give.earning.perEvent'),
      onPress: () => openWalkTab({section: 'events'}),
    },
    {
      kind: 'survey',
      award: t('give.earning.perSurvey', {points: SURVEY_POINTS}),
      onPress: () => navigation.navigate('Surveys'),
    },
    {
      kind: 'share',
      award: t('give.earning.once', {points: SHARE_POINTS}),
      onPress: () => navigation.navigate('ShareApp'),
    },
  ] as const;

  return (
    <Screen
      hue="violet"
      header={<InnerHeader title={t('give.earning.title')} />}
    >
      <Card>
        <ListRow
          {...LEDGER_KIND_STYLES.steps}
          title={t('give.earning.activities.steps')}
          subtitle={t('give.earning.dailyMax', {
            points: calculateStepPoints(MAX_DAILY_STEPS),
          })}
          onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
        />
        {STEP_THRESHOLDS.map(({steps, points}) => (
          <DetailRow
            key={steps}
            label={t('give.ledger.threshold', {steps})}
            value={t('give.ledger.credit', {points})}
            tone="green"
          />
        ))}
      </Card>
      <Section title={t('give.earning.more')}>
        <Card className="gap-4">
          {activities.map(({kind, award, onPress}) => (
            <ListRow
              key={kind}
              {...LEDGER_KIND_STYLES[kind]}
              title={t(`give.earning.activities.${kind}`)}
              subtitle={award}
              onPress={onPress}
            />
          ))}
          {welcomePoints > 0 && (
            <ListRow
              {...LEDGER_KIND_STYLES.welcome}
              title={t('give.earning.activities.welcome')}
              subtitle={t('give.earning.once', {points: welcomePoints})}
            />
          )}
        </Card>
        <AppText variant="caption" tone="secondary">
          {t('give.earning.oncePerYear')}
        </AppText>
      </Section>
      <Section title={t('give.earning.spending')}>
        <Card className="gap-4">
          <ListRow
            icon={Ticket}
            hue="violet"
            title={t('give.wallet.donate')}
            subtitle={t('give.ticketRule', {points: POINTS_PER_TICKET})}
            onPress={() => navigation.navigate('Donate')}
          />
          <YearEndRow />
        </Card>
      </Section>
    </Screen>
  );
}
