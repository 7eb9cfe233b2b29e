import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {Sheet} from '../../components/sheets/Sheet';
import licenses from '../../assets/licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesScreen() {
  const {t} = useTranslation();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  return (
    <ListScreen
      hue="sky"
      header={<InnerHeader title={t('settings.licenses')} />}
      items={licenses.packages}
      getItemKey={item => item.name}
      renderItem={item => (
        <Card>
          <ListRow
            title={item.name}
            subtitle={item.license}
            onPress={() => setOpenPackage(item)}
          />
        </Card>
      )}
    >
      <AppText tone="secondary">{t('settings.licensesIntro')}</AppText>
      {openPackage && (
        <Sheet
          isOpen
          title={openPackage.name}
          onClose={() => setOpenPackage(null)}
        >
          <AppText variant="caption">
            {[openPackage.copyright, licenses.texts[openPackage.textIndex]]
              .join('\n\n')
              .trim()}
          </AppText>
        </Sheet>
      )}
    </ListScreen>
  );
}
