import type {School} from '@michikusa/core/contract/schools';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {announceSuccess} from '../../components/feedback/toast';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useStandingDonationChange} from '../../utils/hooks/impact/useStandingDonationChange';
import {SchoolPicker} from '../give/components/SchoolPicker';
import {SchoolRow} from '../give/components/SchoolRow';

export function StandingDonationSchoolScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const change = useStandingDonationChange();
  // Null is the choice "no school"; undefined is no choice yet.
  const [chosenSchool, setChosenSchool] = useState<School | null>();

  function closeSheet() {
    setChosenSchool(undefined);
    change.reset();
  }

  function saveChoice() {
    change.mutate(
      {schoolId: chosenSchool?.id ?? null},
      {
        onSuccess() {
          closeSheet();
          announceSuccess(t('impact.standing.saved'));
          navigation.goBack();
        },
      },
    );
  }

  return (
    <>
      <SchoolPicker
        title={t('impact.standing.chooseSchool')}
        onSelect={setChosenSchool}
      />
      <ConfirmSheet
        isOpen={chosenSchool !== undefined}
        title={t('impact.standing.confirmTitle')}
        message={t('impact.standing.confirmMessage')}
        confirmLabel={t('impact.standing.confirm')}
        isBusy={change.isPending}
        error={change.error}
        onConfirm={saveChoice}
        onClose={closeSheet}
      >
        <SchoolRow school={chosenSchool ?? null} />
      </ConfirmSheet>
    </>
  );
}
