import {JOIN_CODE_LENGTH} from '@michikusa/core/rules/groups';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {CodeEntry} from '../../components/form/CodeEntry';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {PageIntro} from '../../components/layout/PageIntro';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {isFinalRefusal} from '../../services/apiErrors';
import {useGroupPreview} from '../../utils/hooks/groups/useGroupPreview';
import {JoinConfirmation} from './components/JoinConfirmation';

export function GroupJoinScreen({route}: ScreenProps<'GroupJoin'>) {
  const {t} = useTranslation();
  const linkedCode = route.params?.code;
  const [code, setCode] = useState('');
  const {mutate: lookUpCode, ...preview} = useGroupPreview();

  useEffect(() => {
    if (linkedCode) {
      setCode(linkedCode);
      lookUpCode(linkedCode);
    }
  }, [linkedCode, lookUpCode]);

  function changeCode(newCode: string) {
    if (newCode !== code) {
      setCode(newCode);
      preview.reset();
    }
  }

  if (preview.data) {
    return (
      <JoinConfirmation
        code={code}
        group={preview.data}
        onCancel={() => changeCode('')}
      />
    );
  }
  const isCodeRefused = isFinalRefusal(preview.error);
  return (
    <Screen
      hue="yellow"
      header={<InnerHeader title={t('ranking.join.title')} />}
    >
      <PageIntro
        icon={Key}
        hue="violet"
        title={t('ranking.join.headline')}
        message={t('ranking.join.message')}
      />
      <CodeEntry
        accessibilityLabel={t('ranking.invite.code')}
        length={JOIN_CODE_LENGTH}
        characterSet="alphanumeric"
        value={code}
        isInvalid={isCodeRefused}
        onChange={changeCode}
        onComplete={lookUpCode}
      />
      {preview.isPending && (
        <AppText aria-live="polite" tone="secondary" className="text-center">
          {t('ranking.join.checking')}
        </AppText>
      )}
      <ErrorBanner error={preview.error} />
      {preview.isError && !isCodeRefused && (
        <PillButton
          variant="outline"
          label={t('common.retry')}
          onPress={() => lookUpCode(code)}
        />
      )}
    </Screen>
  );
}
