import type {Icon} from 'iconsax-react-nativejs';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {useLocationAccess} from '../../../utils/hooks/location/useLocationAccess';

interface CheckInButtonProps {
  label: string;
  icon: Icon;
  isBusy: boolean;
  onPress: () => unknown;
}

/** A pinned action that needs a position. It explains its wait, because a usable fix can take many seconds. */
export function CheckInButton(buttonProps: CheckInButtonProps) {
  const {t} = useTranslation();
  const {isRestricted} = useLocationAccess();
  return (
    <>
      {buttonProps.isBusy && (
        <AppText variant="label" tone="secondary" className="text-center">
          {t('walk.active.locating')}
        </AppText>
      )}
      <PillButton {...buttonProps} isDisabled={isRestricted} />
    </>
  );
}
