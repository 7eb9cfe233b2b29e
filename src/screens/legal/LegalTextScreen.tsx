import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/cards/Card';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useLegalTexts} from '../../utils/hooks/city/useLegalTexts';

export function LegalTextScreen({route}: ScreenProps<'LegalText'>) {
  const {t} = useTranslation();
  const {document} = route.params;
  const legalTexts = useLegalTexts();
  return (
    <Screen
      hue="sky"
      header={<InnerHeader title={t(`common.legal.${document}`)} />}
    >
      <QueryView query={legalTexts}>
        {texts => (
          <Card>
            <AppText variant="caption" tone="secondary">
              {t('common.legal.version', {version: texts.termsVersion})}
            </AppText>
            <AppText selectable>{texts[document]}</AppText>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
