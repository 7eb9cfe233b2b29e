import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {Section} from '../../../components/layout/Section';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useRecentLedgerEntries} from '../../../utils/hooks/points/useRecentLedgerEntries';
import {LedgerRow} from './LedgerRow';

const ENTRY_COUNT = 4;

export function RecentLedger() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const entries = useRecentLedgerEntries('all', ENTRY_COUNT).data;
  return (
    <Section
      title={t('give.ledger.title')}
      onShowAll={() => navigation.navigate('Points')}
    >
      {entries && (
        <Card>
          {entries.map(entry => (
            <LedgerRow key={entry.id} entry={entry} hasDate />
          ))}
          {entries.length === 0 && (
            <AppText tone="secondary">{t('give.ledger.empty.all')}</AppText>
          )}
        </Card>
      )}
    </Section>
  );
}
