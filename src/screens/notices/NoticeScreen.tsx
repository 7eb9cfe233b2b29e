import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/cards/Card';
import {CoverImage} from '../../components/CoverImage';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {hideWithdrawnData} from '../../utils/helpers/hideWithdrawnData';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useNotice} from '../../utils/hooks/notices/useNotice';

export function NoticeScreen({route}: ScreenProps<'Notice'>) {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const query = hideWithdrawnData(useNotice(route.params.id));
  return (
    <Screen hue="lime" header={<InnerHeader title={t('common.notices')} />}>
      <QueryView query={query}>
        {({title, body, imageUrl, publishedAt}) => (
          <>
            {imageUrl !== null && (
              <CoverImage imageUrl={imageUrl} icon={Notification} hue="lime" />
            )}
            <View className="gap-1">
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              <AppText variant="caption" tone="secondary">
                {formatDateTime(publishedAt)}
              </AppText>
            </View>
            <Card>
              <AppText selectable>{body}</AppText>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
