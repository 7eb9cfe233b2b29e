import {useTranslation} from 'react-i18next';
import {announceSuccess} from '../../components/feedback/toast';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useGroupRename} from '../../utils/hooks/groups/useGroupRename';
import {GroupNameForm} from './components/GroupNameForm';

export function GroupRenameScreen({route}: ScreenProps<'GroupRename'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id, name} = route.params;
  const rename = useGroupRename(id);

  function renameGroup(newName: string) {
    rename.mutate(newName, {
      onSuccess() {
        navigation.popTo('Group', {id});
        announceSuccess(t('ranking.rename.done'));
      },
    });
  }

  return (
    <GroupNameForm
      title={t('ranking.rename.title')}
      submitLabel={t('common.save')}
      initialName={name}
      submission={rename}
      onSubmit={renameGroup}
    />
  );
}
