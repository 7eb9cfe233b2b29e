import {LANGUAGES} from '@michikusa/core/contract/fields';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {THEME_PREFERENCES} from '../../../store/preferences';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';
import {getCurrentLanguage} from '../../../utils/i18n';
import {ChoiceRow} from '../../../components/form/ChoiceRow';

export function PhoneSettings() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {preferences} = useRuntime().stores;
  const selectedTheme = useStore(preferences, state => state.theme);

  return (
    <Card>
      <ChoiceRow
        title={t('settings.language')}
        icon={Global}
        hue="sky"
        choices={LANGUAGES.map(value => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        selectedValue={getCurrentLanguage()}
        onSelect={language => preferences.saveState({language})}
      />
      <ChoiceRow
        title={t('settings.theme.title')}
        icon={Sun1}
        hue="yellow"
        choices={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        selectedValue={selectedTheme}
        onSelect={theme => preferences.saveState({theme})}
      />
      <ListRow
        icon={Health}
        hue="green"
        title={t('records.sync.title')}
        onPress={() => navigate('SyncStatus')}
      />
      <ListRow
        icon={ShieldTick}
        hue="violet"
        title={t('settings.permissions.title')}
        onPress={() => navigate('Permissions')}
      />
    </Card>
  );
}
