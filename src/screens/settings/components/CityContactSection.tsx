import type {City} from '@michikusa/core/contract/city';
import {normalizeCode} from '@michikusa/core/rules/typedText';
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {QueryView} from '../../../components/feedback/QueryView';
import {announceError} from '../../../components/feedback/toast';
import {Section} from '../../../components/layout/Section';
import {useCity} from '../../../utils/hooks/city/useCity';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';

function ContactCard({contact}: {contact: City['contact']}) {
  const {t} = useTranslation();
  const {deviceSystem} = useRuntime();
  const {department, hours, phone, email} = contact;
  const openUrl = (url: string) =>
    deviceSystem.openUrl(url).catch(announceError);
  return (
    <Card>
      <ListRow
        icon={Buildings2}
        hue="sky"
        title={department}
        subtitle={hours ?? undefined}
      />
      {phone !== null && (
        <ListRow
          icon={Call}
          hue="green"
          title={t('settings.help.call')}
          subtitle={phone}
          onPress={() => openUrl(`tel:${normalizeCode(phone)}`)}
        />
      )}
      {email !== null && (
        <ListRow
          icon={Sms}
          hue="violet"
          title={t('settings.help.mail')}
          subtitle={email}
          onPress={() => openUrl(`mailto:${email}`)}
        />
      )}
    </Card>
  );
}

export function CityContactSection() {
  const {t} = useTranslation();
  const cityQuery = useCity();
  return (
    <Section title={t('settings.help.contact')}>
      <QueryView query={cityQuery}>
        {city => <ContactCard contact={city.contact} />}
      </QueryView>
    </Section>
  );
}
