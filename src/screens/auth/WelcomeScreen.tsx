import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/art/BrandMark';
import {SchoolPathScene} from '../../components/art/SchoolPathScene';
import {PillButton} from '../../components/buttons/PillButton';
import {ListRow} from '../../components/cards/ListRow';
import {Banner} from '../../components/feedback/Banner';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCity} from '../../utils/hooks/city/useCity';
import {useLocalizedName} from '../../utils/hooks/city/useLocalizedName';
import {useRuntime} from '../../utils/hooks/common/useRuntime';

export function WelcomeScreen() {
  const {t, i18n} = useTranslation();
  const navigation = useAppNavigation();
  const {stores} = useRuntime();
  const endCode = useStore(stores.session, state => state.endCode);
  const city = useCity().data;
  const getLocalizedName = useLocalizedName();
  const otherLanguage = i18n.language === 'ja' ? 'en' : 'ja';

  const footer = (
    <PillButton
      label={t('signIn.welcome.start')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );

  return (
    <Screen hue="lime" footer={footer}>
      <View className="flex-row flex-wrap items-center gap-3">
        <BrandMark size={44} />
        <AppText variant="header" className="grow">
          {t('common.appName')}
        </AppText>
        <PillButton
          variant="outline"
          icon={Global}
          label={t(`common.languages.${otherLanguage}`)}
          onPress={() =>
            stores.preferences.saveState({language: otherLanguage})
          }
        />
      </View>
      {endCode && <Banner hue="orange" message={t(`errors.${endCode}`)} />}
      <SchoolPathScene />
      <View className="gap-1">
        <AppText variant="title" role="heading">
          {t('signIn.welcome.headline')}
        </AppText>
        <AppText tone="secondary">
          {city
            ? t('signIn.welcome.cityApp', {city: getLocalizedName(city)})
            : t('signIn.welcome.app')}
        </AppText>
      </View>
      <View className="gap-2">
        <ListRow icon={Routing} hue="lime" title={t('signIn.welcome.walk')} />
        <ListRow
          icon={Teacher}
          hue="violet"
          title={t('signIn.welcome.donate')}
        />
        <ListRow icon={Gift} hue="orange" title={t('signIn.welcome.win')} />
      </View>
      <PillButton
        variant="text"
        label={t('signIn.welcome.transfer')}
        onPress={() => navigation.navigate('TransferEntry')}
        className="-mb-6 mt-auto"
      />
    </Screen>
  );
}
