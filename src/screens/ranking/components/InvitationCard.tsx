import type {GroupDetail} from '@michikusa/core/contract/groups';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {announceError} from '../../../components/feedback/toast';
import {buildInvitationLink} from '../../../navigation/ranking/invitationLink';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';

export function InvitationCard({group}: {group: GroupDetail}) {
  const {t} = useTranslation();
  const {shareSheet} = useRuntime();
  const {name, joinCode} = group;

  function shareInvitation() {
    const message = t('ranking.invite.message', {
      name,
      code: joinCode,
      link: buildInvitationLink(joinCode),
    });
    shareSheet.shareText(message).catch(announceError);
  }

  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-3">
      <View>
        <AppText variant="caption" tone="secondary">
          {t('ranking.invite.code')}
        </AppText>
        <AppText
          selectable
          testID="join-code"
          variant="title"
          className="tracking-[2px]"
        >
          {joinCode}
        </AppText>
      </View>
      <PillButton
        icon={Share}
        label={t('ranking.invite.share')}
        onPress={shareInvitation}
      />
    </Card>
  );
}
