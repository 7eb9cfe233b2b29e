import {
  citySettingsRoutes,
  citySettingsSchema,
  UNSAVED_VERSION,
} from '@michikusa/core/contract/staff/citySettings';
import {Button, Card, Step, StepLabel, Stepper} from '@mui/material';
import {useRef, useState} from 'react';
import {useTranslate} from 'react-admin';
import {useFormContext} from 'react-hook-form';
import {useHasRole, useStaffSession} from '../../auth/session';
import {Page} from '../../components/Page';
import {EmptyState} from '../../components/QueryState';
import {RecordForm} from '../../forms/RecordForm';
import {saveSettings} from './settingsApi';
import {BLANK_AREA, SETTINGS_SECTIONS, SettingsCard} from './settingsSections';
import {SetupCompletePage} from './SetupCompletePage';

const LAST_STEP_INDEX = SETTINGS_SECTIONS.length - 1;

const INITIAL_SETTINGS = {
  ...Object.fromEntries(
    SETTINGS_SECTIONS.flatMap(section => section.sources).map(source => [
      source,
      null,
    ]),
  ),
  areas: [BLANK_AREA],
  welcomePoints: 0,
  minimumAppVersion: '1.0.0',
  version: UNSAVED_VERSION,
};

interface StepButtonsProps {
  stepIndex: number;
  onChange: (stepIndex: number) => void;
}

function StepButtons({stepIndex, onChange}: StepButtonsProps) {
  const translate = useTranslate();
  const {trigger, clearErrors} = useFormContext();

  async function goForward() {
    if (
      await trigger(SETTINGS_SECTIONS[stepIndex]?.sources, {shouldFocus: true})
    ) {
      onChange(stepIndex + 1);
    }
  }

  function goBack() {
    clearErrors();
    onChange(stepIndex - 1);
  }

  return (
    <>
      {stepIndex > 0 && (
        <Button onClick={goBack}>{translate('common.back')}</Button>
      )}
      {stepIndex < LAST_STEP_INDEX && (
        <Button
          variant="contained"
          sx={{ml: 'auto', minWidth: 160}}
          onClick={goForward}
        >
          {translate('setup.next')}
        </Button>
      )}
    </>
  );
}

function SetupWizard() {
  const translate = useTranslate();
  const stepperRef = useRef<HTMLDivElement>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const section = SETTINGS_SECTIONS[stepIndex];

  function openStep(index: number) {
    setStepIndex(index);
    stepperRef.current?.focus();
  }

  return (
    <Page title="setup.title" description="setup.description">
      <Stepper
        ref={stepperRef}
        tabIndex={-1}
        activeStep={stepIndex}
        alternativeLabel
        sx={{mb: 1, outline: 'none'}}
      >
        {SETTINGS_SECTIONS.map(({name}, index) => (
          <Step key={name} aria-current={index === stepIndex && 'step'}>
            <StepLabel
              slotProps={{label: {sx: {display: {xs: 'none', sm: 'block'}}}}}
            >
              {translate(`citySettings.sections.${name}`)}
            </StepLabel>
          </Step>
        ))}
      </Stepper>
      <RecordForm
        schema={citySettingsSchema}
        record={INITIAL_SETTINGS}
        onSave={saveSettings}
        mode="onChange"
        submitLabel={stepIndex === LAST_STEP_INDEX ? 'setup.finish' : null}
        actions={<StepButtons stepIndex={stepIndex} onChange={openStep} />}
      >
        {section && <SettingsCard section={section} />}
      </RecordForm>
    </Page>
  );
}

export function SetupPage() {
  const {city} = useStaffSession();
  const canSetUp = useHasRole(citySettingsRoutes.saveSettings.access);
  if (city) {
    return <SetupCompletePage />;
  }
  return canSetUp ? (
    <SetupWizard />
  ) : (
    <Page title="setup.pendingTitle">
      <Card>
        <EmptyState message="errors.city_not_configured" />
      </Card>
    </Page>
  );
}
