import People from 'iconsax-react-nativejs/dist/esm/People';
import {useTranslation} from 'react-i18next';
import {announceSuccess} from '../../components/feedback/toast';
import {PageIntro} from '../../components/layout/PageIntro';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useGroupCreation} from '../../utils/hooks/groups/useGroupCreation';
import {GroupNameForm} from './components/GroupNameForm';

export function GroupCreateScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const creation = useGroupCreation();

  function createGroup(name: string) {
    creation.mutate(name, {
      onSuccess({id}) {
        navigation.replace('Group', {id});
        announceSuccess(t('ranking.create.done'));
      },
    });
  }

  return (
    <GroupNameForm
      title={t('ranking.groups.create')}
      submitLabel={t('ranking.create.submit')}
      submission={creation}
      onSubmit={createGroup}
    >
      <PageIntro
        icon={People}
        hue="violet"
        title={t('ranking.create.headline')}
        message={t('ranking.create.message')}
      />
    </GroupNameForm>
  );
}
