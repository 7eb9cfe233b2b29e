import type {ContentRecord} from '@michikusa/core/contract/staff/content';
import {Button} from '@mui/material';
import {useRecordContext, useTranslate} from 'react-admin';
import {Link} from 'react-router-dom';
import {SectionCard} from '../../components/SectionCard';

export function SurveyResultsPanel() {
  const translate = useTranslate();
  const survey = useRecordContext<ContentRecord>();
  if (!survey?.usageCount) {
    return null;
  }
  return (
    <SectionCard
      title="reports.surveys.title"
      description="reports.surveys.panelDescription"
      actions={
        <Button
          variant="outlined"
          component={Link}
          to={`/survey-results?survey=${survey.id}`}
        >
          {translate('reports.surveys.open')}
        </Button>
      }
    />
  );
}
