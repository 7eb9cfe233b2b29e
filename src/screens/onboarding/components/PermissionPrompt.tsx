import {useMutation} from '@tanstack/react-query';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {ScreenErrorBanner} from '../../../components/feedback/ScreenErrorBanner';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {
  PageIntro,
  type PageIntroProps,
} from '../../../components/layout/PageIntro';
import {Screen} from '../../../components/layout/Screen';

const PERMISSIONS = ['health', 'location', 'notifications'] as const;

interface PermissionPromptProps extends Pick<PageIntroProps, 'icon' | 'hue'> {
  permission: (typeof PERMISSIONS)[number];
  requestPermission: () => Promise<unknown>;
  /** Called whatever the walker answers. */
  onDone: () => unknown;
}

/** Explains a permission before the system asks for it. */
export function PermissionPrompt({
  permission,
  icon,
  hue,
  requestPermission,
  onDone,
}: PermissionPromptProps) {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const request = useMutation({
    mutationFn: requestPermission,
    onSuccess: onDone,
  });
  const title = t('onboarding.permissionStep', {
    step: PERMISSIONS.indexOf(permission) + 1,
    total: PERMISSIONS.length,
  });

  const footer = (
    <>
      <PillButton
        label={t(`onboarding.${permission}.action`)}
        isBusy={request.isPending}
        onPress={request.mutate}
      />
      <PillButton
        variant="text"
        label={t('onboarding.later')}
        onPress={onDone}
      />
    </>
  );

  return (
    <Screen
      hue={hue}
      header={
        <InnerHeader
          title={title}
          hasBackButton={permission !== PERMISSIONS[0]}
        />
      }
      scrollRef={scrollRef}
      footer={footer}
    >
      <PageIntro
        icon={icon}
        hue={hue}
        title={t(`onboarding.${permission}.headline`)}
        message={t(`onboarding.${permission}.message`)}
      />
      <Banner
        hue={hue}
        icon={Lock}
        message={t(`onboarding.${permission}.note`)}
      />
      <ScreenErrorBanner error={request.error} scrollRef={scrollRef} />
    </Screen>
  );
}
