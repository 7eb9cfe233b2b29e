import type {DrawSummary} from '@michikusa/core/contract/draws';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Shuffle from 'iconsax-react-nativejs/dist/esm/Shuffle';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Section} from '../../../components/layout/Section';
import {formatHash} from '../../../utils/helpers/formatHash';
import {SelectableValue} from './SelectableValue';

const STEPS = [
  {field: 'seedHash', icon: Lock},
  {field: 'entriesHash', icon: DocumentText},
  {field: 'seed', icon: Shuffle},
] as const;

export function DrawMethod({summary}: {summary: DrawSummary}) {
  const {t} = useTranslation();
  return (
    <Section title={t('draws.method.title')}>
      {STEPS.map(({field, icon}) => (
        <Card key={field}>
          <ListRow
            icon={icon}
            hue="green"
            title={t(`draws.method.${field}.title`)}
          />
          <AppText>{t(`draws.method.${field}.message`)}</AppText>
          <SelectableValue
            label={t(`draws.method.${field}.label`)}
            value={formatHash(summary[field])}
          />
        </Card>
      ))}
    </Section>
  );
}
