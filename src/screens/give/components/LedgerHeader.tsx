import {
  LEDGER_FILTERS,
  type LedgerFilter,
} from '@michikusa/core/contract/points';
import Coin from 'iconsax-react-nativejs/dist/esm/Coin';
import LampOn from 'iconsax-react-nativejs/dist/esm/LampOn';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Figure} from '../../../components/Figure';
import {TopTabs} from '../../../components/TopTabs';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {formatInteger} from '../../../utils/helpers/numbers';
import {useBalance} from '../../../utils/hooks/points/useBalance';

interface LedgerHeaderProps {
  filter: LedgerFilter;
  onSelectFilter: (filter: LedgerFilter) => void;
}

export const LedgerHeader = memo(function LedgerHeader({
  filter,
  onSelectFilter,
}: LedgerHeaderProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const balance = useBalance();
  return (
    <>
      <Card>
        {balance !== undefined && (
          <ListRow
            icon={Coin}
            hue="violet"
            title={t('give.wallet.balance')}
            trailing={
              <Figure
                value={formatInteger(balance)}
                unit={t('give.units.shortPoints')}
              />
            }
          />
        )}
        <ListRow
          icon={LampOn}
          title={t('give.earning.title')}
          onPress={() => navigation.navigate('EarningGuide')}
        />
      </Card>
      <TopTabs
        tabs={LEDGER_FILTERS.map(value => ({
          value,
          label: t(`give.ledger.filters.${value}`),
        }))}
        selectedValue={filter}
        onSelect={onSelectFilter}
      />
    </>
  );
});
