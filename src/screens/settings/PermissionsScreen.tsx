import Health from 'iconsax-react-nativejs/dist/esm/Health';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Tag} from '../../components/Tag';
import {usePermissions} from '../../utils/hooks/account/usePermissions';
import {useHealthConnection} from '../../utils/hooks/sync/useHealthConnection';

const PERMISSION_ROWS = [
  {name: 'health', icon: Health, hue: 'green'},
  {name: 'location', icon: Location, hue: 'sky'},
  {name: 'notifications', icon: Notification, hue: 'violet'},
] as const;

export function PermissionsScreen() {
  const {t} = useTranslation();
  const permissions = usePermissions();
  const healthAccess = useHealthConnection().access;
  return (
    <Screen
      hue="sky"
      header={<InnerHeader title={t('settings.permissions.title')} />}
    >
      {PERMISSION_ROWS.map(({name, icon, hue}) => {
        const {isGranted, changeAccess} = permissions[name];
        const title = t(`settings.permissions.${name}`);
        const status = isGranted ? (
          <Tag hue="green" label={t('settings.permissions.granted')} />
        ) : (
          <Tag hue="orange" label={t('settings.permissions.notGranted')} />
        );
        return (
          <Card key={name}>
            <ListRow icon={icon} hue={hue} title={title} trailing={status} />
            <AppText tone="secondary">
              {name === 'health' && !isGranted && healthAccess
                ? t(`home.connect.${healthAccess}`)
                : t(`settings.permissions.${name}Hint`)}
            </AppText>
            <PillButton
              variant={isGranted ? 'tonal' : 'filled'}
              label={t('settings.permissions.change')}
              accessibilityLabel={t('settings.permissions.changeOf', {title})}
              onPress={changeAccess}
            />
          </Card>
        );
      })}
    </Screen>
  );
}
