import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useGroup} from '../../utils/hooks/groups/useGroup';
import {CodeRenewalRow} from './components/CodeRenewalRow';
import {GroupIdentity} from './components/GroupIdentity';
import {LeaveRow} from './components/LeaveRow';

export function GroupSettingsScreen({route}: ScreenProps<'GroupSettings'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useGroup(route.params.id);

  return (
    <Screen
      hue="yellow"
      header={<InnerHeader title={t('ranking.settings.title')} />}
    >
      <QueryView query={query}>
        {group => (
          <>
            <GroupIdentity group={group} />
            {group.isOwner && (
              <Card>
                <ListRow
                  icon={Edit2}
                  hue="lime"
                  title={t('ranking.rename.title')}
                  onPress={() =>
                    navigation.navigate('GroupRename', {
                      id: group.id,
                      name: group.name,
                    })
                  }
                />
                <CodeRenewalRow group={group} />
                <AppText variant="caption" tone="secondary">
                  {t('ranking.settings.removalHint')}
                </AppText>
              </Card>
            )}
            <Card>
              <LeaveRow group={group} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
