import type {School} from '@michikusa/core/contract/schools';
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/cards/ListRow';
import {useWardName} from '../../../utils/hooks/schools/useWardName';

interface SchoolRowProps {
  /** Null stands for a donation that names no school. */
  school: School | null;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function SchoolRow({school, ...rowProps}: SchoolRowProps) {
  const {t} = useTranslation();
  const getWardName = useWardName();
  if (!school) {
    return (
      <ListRow
        icon={Buildings2}
        hue="lime"
        title={t('give.schools.none')}
        subtitle={t('give.schools.noneHint')}
        {...rowProps}
      />
    );
  }
  const type = t(`give.schools.types.${school.type}`);
  return (
    <ListRow
      icon={Teacher}
      hue={school.type === 'special' ? 'sky' : 'violet'}
      title={school.name}
      subtitle={
        school.ward
          ? t('give.schools.wardAndType', {
              ward: getWardName(school.ward),
              type,
            })
          : type
      }
      {...rowProps}
    />
  );
}
