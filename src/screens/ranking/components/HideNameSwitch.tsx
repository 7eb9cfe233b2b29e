import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {announceSuccess} from '../../../components/feedback/toast';
import {SwitchRow} from '../../../components/form/SwitchRow';
import {useAccount} from '../../../utils/hooks/profile/useAccount';
import {usePreferencesUpdate} from '../../../utils/hooks/profile/usePreferencesUpdate';

export function HideNameSwitch() {
  const {t} = useTranslation();
  const profile = useAccount().data?.profile;
  const update = usePreferencesUpdate();
  const pendingValue = update.isPending
    ? update.variables.isNameHidden
    : undefined;

  function saveChoice(isNameHidden: boolean) {
    update.mutate(
      {isNameHidden},
      {
        onSuccess: () =>
          announceSuccess(
            t(
              isNameHidden
                ? 'ranking.hideName.hidden'
                : 'ranking.hideName.shown',
            ),
          ),
      },
    );
  }

  if (!profile) {
    return null;
  }
  return (
    <>
      <SwitchRow
        title={t('ranking.hideName.title')}
        isOn={pendingValue ?? profile.isNameHidden}
        isDisabled={update.isPending}
        onChange={saveChoice}
      />
      <ErrorBanner error={update.error} />
    </>
  );
}
