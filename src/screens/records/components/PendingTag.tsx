import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components/Tag';

export function PendingTag() {
  const {t} = useTranslation();
  return <Tag hue="yellow" icon={Clock} label={t('common.notSent')} />;
}
